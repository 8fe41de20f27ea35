import { type FilePicker } from '../../src/services/filePicker';

export const filePicker = {} as FilePicker;
