import { type ContactReader } from '../contactReader';

export const contactReader = {} as ContactReader;
