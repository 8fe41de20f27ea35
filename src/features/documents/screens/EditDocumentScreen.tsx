import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ScreenProps } from '../../../types/navigation';
import { StoredFilePreview } from '../components/files/StoredFilePreview';
import { DocumentForm } from '../components/form/DocumentForm';
import { MissingDocument } from '../components/MissingDocument';
import { getDocumentName } from '../documentSummaries';
import { useDocumentMutations } from '../hooks/useDocumentMutations';
import { useDocuments } from '../hooks/useDocuments';

export function EditDocumentScreen({ route }: ScreenProps<'EditDocument'>): ReactNode {
  const { t } = useTranslation('documents');
  const { updateDocument, deleteDocument } = useDocumentMutations();
  const { documents } = useDocuments();
  // Only the fields that differ from this snapshot are sent, so another device's other edits are preserved.
  const [document] = useState(() => documents.find(({ id }) => id === route.params.documentId));

  if (!document) return <MissingDocument />;
  return (
    <DocumentForm
      title={t('form.editTitle')}
      tripId={document.tripId}
      initialContent={document}
      header={<StoredFilePreview document={document} />}
      onSubmit={(content) => updateDocument(document, content)}
      removal={{
        label: t('deletion.action'),
        title: t('deletion.title'),
        message: t('deletion.message', { name: getDocumentName(document) }),
        onConfirm: () => deleteDocument(document),
      }}
    />
  );
}
