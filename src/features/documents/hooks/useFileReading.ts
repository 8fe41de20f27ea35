import { useState } from 'react';

import { hasStatus } from '../../../api/ApiError';
import { uploadFile } from '../../../api/fileTransfers';
import { type Schemas } from '../../../api/types';
import { showError } from '../../../components/messages';
import { getErrorText } from '../../../i18n/getErrorText';
import { i18n } from '../../../i18n/i18n';
import { type DeviceServices, useServices } from '../../../services/DeviceServices';
import { type LocalFile } from '../../../services/fileStore';
import { joinRecognizedLines } from '../../bookings';
import { getFileKind } from '../documentFiles';

export interface ReadFile {
  file: LocalFile;
  /** Null when reading failed or the user skipped it. */
  text: string | null;
  /** The user's text for a failure. */
  failure?: string;
}

type ReadingState =
  { status: 'choosing' } | { status: 'reading'; file: LocalFile } | ({ status: 'finished' } & ReadFile);

interface FileReading {
  reading: ReadingState;
  startReading: (file: LocalFile) => void;
  skipReading: (file: LocalFile) => void;
  resetReading: () => void;
}

function getFailureText(error: unknown): string {
  if (hasStatus(error, 422)) return getErrorText(error);
  return i18n.t(hasStatus(error, null) ? 'reading.pdfOffline' : 'reading.failed', { ns: 'documents' });
}

async function readFile(
  file: LocalFile,
  { fileStore, textRecognizer }: DeviceServices,
): Promise<ReadingState> {
  try {
    const text =
      getFileKind(file) === 'pdf'
        ? (await uploadFile<Schemas['PdfText']>(fileStore, '/documents/text', file)).text
        : joinRecognizedLines(await textRecognizer.recognizeLines(file.uri));
    return { status: 'finished', file, text };
  } catch (error) {
    // The server would also reject this file's upload, so the form is not opened.
    if (hasStatus(error, 413) || hasStatus(error, 415)) {
      showError(error);
      return { status: 'choosing' };
    }
    return { status: 'finished', file, text: null, failure: getFailureText(error) };
  }
}

/** Reads the text of a picked file: an image on the device, a PDF on the server. */
export function useFileReading(): FileReading {
  const services = useServices();
  const [reading, setReading] = useState<ReadingState>({ status: 'choosing' });

  async function startReading(file: LocalFile): Promise<void> {
    const startedState = { status: 'reading', file } as const;
    setReading(startedState);
    const result = await readFile(file, services);
    // A result that arrives after a skip must not replace what the user has typed since.
    setReading((state) => (state === startedState ? result : state));
  }

  return {
    reading,
    startReading,
    skipReading: (file) => setReading({ status: 'finished', file, text: null }),
    resetReading: () => setReading({ status: 'choosing' }),
  };
}
