export interface RecognizedLine {
  text: string;
  frame: { left: number; top: number; width: number; height: number };
}

export interface TextRecognizer {
  /** Resolves to the lines of the image at `imageUri`, in no particular order. */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
