import { type ContactReader } from '../../src/services/contactReader';

export const contactReader = {} as ContactReader;
