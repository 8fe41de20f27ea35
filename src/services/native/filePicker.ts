import { type FilePicker } from '../filePicker';

export const filePicker = {} as FilePicker;
