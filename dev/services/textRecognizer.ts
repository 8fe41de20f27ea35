import { type TextRecognizer } from '../../src/services/textRecognizer';

export const textRecognizer = {} as TextRecognizer;
