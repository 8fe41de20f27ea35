import TextRecognition from '@react-native-ml-kit/text-recognition';

import { type TextRecognizer } from '../textRecognizer';

export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    // Android omits the frame of a line that has no bounding box, and such a line has no reading order.
    return blocks
      .flatMap((block) => block.lines)
      .flatMap(({ text, frame }) => (frame ? [{ text, frame }] : []));
  },
};
