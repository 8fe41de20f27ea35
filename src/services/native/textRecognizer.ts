import { type TextRecognizer } from '../textRecognizer';

export const textRecognizer = {} as TextRecognizer;
