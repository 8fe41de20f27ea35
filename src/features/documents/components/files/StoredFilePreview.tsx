import { type ReactNode } from 'react';

import { OriginalPreview } from './OriginalPreview';
import { type TripDocument } from '../../../../api/types';
import { useDocumentFile } from '../../../../sync/useDocumentFile';

/** Renders nothing until the original of `document` is on the device. */
export function StoredFilePreview({ document }: { document: TripDocument }): ReactNode {
  const { data: uri } = useDocumentFile(document);
  return uri ? <OriginalPreview file={{ uri, mimeType: document.mimeType }} /> : null;
}
