import TextRecognition from '@react-native-ml-kit/text-recognition';

import { textRecognizer } from '../textRecognizer';

const FRAME = { left: 10, top: 20, width: 100, height: 30 };

function mockBlocks(...blocks: object[][]) {
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({ blocks: blocks.map((lines) => ({ lines })) });
}

it('returns the lines of every block with their frames', async () => {
  mockBlocks([{ text: 'LHR', frame: FRAME, elements: [] }], [{ text: 'LIS', frame: FRAME, elements: [] }]);

  expect(await textRecognizer.recognizeLines('file:///photo.jpg')).toEqual([
    { text: 'LHR', frame: FRAME },
    { text: 'LIS', frame: FRAME },
  ]);
});

it('omits a line that has no frame', async () => {
  mockBlocks([{ text: 'LHR' }]);

  expect(await textRecognizer.recognizeLines('file:///photo.jpg')).toEqual([]);
});
