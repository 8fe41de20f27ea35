import { createWorker, type Line, OEM, PSM, type Word } from 'tesseract.js';

import { type RecognizedLine, type TextRecognizer } from '../../src/services/textRecognizer';

// dev/public/node_modules links to these packages. Without a path, tesseract.js fetches from a CDN.
const WORKER_OPTIONS = {
  workerPath: '/node_modules/tesseract.js/dist/worker.min.js',
  corePath: '/node_modules/tesseract.js-core',
  langPath: '/node_modules/@tesseract.js-data/eng/4.0.0_best_int',
  cacheMethod: 'none',
  // Without a handler, a failed job also throws an uncaught error after rejecting its promise.
  errorHandler: () => undefined,
};

// Other modes skip large airport codes, and an estimated resolution loses the cells of ruled tables.
const PAGE_PARAMETERS = { tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' };
const TABLE_BORDER_TEXT = '|';

/** Tesseract joins the columns of a row into one line, whereas ML Kit returns a line for each column. */
function splitColumns({ words, bbox }: Line): Word[][] {
  const maxWordGap = (bbox.y1 - bbox.y0) * 1.5;
  const columns: Word[][] = [];
  let previousRight = -Infinity;
  for (const word of words) {
    if (word.text === TABLE_BORDER_TEXT) {
      previousRight = -Infinity;
      continue;
    }
    if (word.bbox.x0 - previousRight > maxWordGap) columns.push([]);
    columns.at(-1)?.push(word);
    previousRight = word.bbox.x1;
  }
  return columns;
}

function joinWords(words: Word[]): RecognizedLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0));
  const top = Math.min(...words.map(({ bbox }) => bbox.y0));
  const width = Math.max(...words.map(({ bbox }) => bbox.x1)) - left;
  const height = Math.max(...words.map(({ bbox }) => bbox.y1)) - top;
  return { text: words.map(({ text }) => text).join(' '), frame: { left, top, width, height } };
}

export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const worker = await createWorker('eng', OEM.LSTM_ONLY, WORKER_OPTIONS);
    try {
      await worker.setParameters(PAGE_PARAMETERS);
      const { data } = await worker.recognize(imageUri, {}, { blocks: true });
      const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
      return lines.flatMap(splitColumns).map(joinWords);
    } finally {
      await worker.terminate();
    }
  },
};
