import { createWorker, type Line, OEM, PSM, type Word, type Worker } from 'tesseract.js';

import { type RecognizedLine, type TextRecognizer } from '../../src/services/textRecognizer';

/** Resolves to a blob URL of the file, which dev/public/node_modules links to, or else to its address. */
async function preloadFile(packagePath: string): Promise<string> {
  const url = `/node_modules/${packagePath}`;
  try {
    return URL.createObjectURL(await (await fetch(url)).blob());
  } catch {
    return url;
  }
}

// Loaded at start-up so that recognition works offline, as ML Kit does.
const preloadedUrls = Promise.all([
  preloadFile('tesseract.js/dist/worker.min.js'),
  preloadFile('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
  preloadFile('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
]);

async function startWorker(): Promise<Worker> {
  const [workerUrl, coreUrl, languageUrl] = await preloadedUrls;
  // tesseract.js appends a file name to corePath and langPath, which "#" turns into an ignored fragment.
  // For a path that is omitted, it uses a CDN.
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: workerUrl,
    corePath: `${coreUrl}#`,
    langPath: `${languageUrl}#`,
    cacheMethod: 'none',
    // Without a handler, a failed job also throws an uncaught error after rejecting its promise.
    errorHandler: () => undefined,
  });
}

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
    const worker = await startWorker();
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
