import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { getErrorCodeText } from '../../../i18n/getErrorText';
import { type LocalFile } from '../../../services/fileStore';
import { useAccount } from '../../../sync/AccountContext';
import { useQueueEntries } from '../../../sync/useQueueEntries';
import { type ScreenProps } from '../../../types/navigation';
import { FileSourceList } from '../components/files/FileSourceList';
import { OriginalPreview } from '../components/files/OriginalPreview';
import { StoredFilePreview } from '../components/files/StoredFilePreview';
import { DocumentForm } from '../components/form/DocumentForm';
import { MissingDocument } from '../components/MissingDocument';
import { useDocumentMutations } from '../hooks/useDocumentMutations';
import { useDocuments } from '../hooks/useDocuments';
import { createRejectedDraft } from '../queuedDocuments';

export function CorrectDocumentScreen({ route }: ScreenProps<'CorrectDocument'>): ReactNode {
  const { t } = useTranslation('documents');
  const { queue } = useAccount();
  const { correctDraft } = useDocumentMutations();
  const { documents } = useDocuments();
  const rejectedEntry = useQueueEntries().find(({ id }) => id === route.params.entryId);
  const [draft] = useState(() => rejectedEntry && createRejectedDraft(rejectedEntry, documents));
  const [replacementFile, setReplacementFile] = useState<LocalFile | null>(null);
  const sourceList = useDisclosure();

  function replaceFile(file: LocalFile): void {
    sourceList.close();
    setReplacementFile(file);
  }

  if (!draft) return <MissingDocument />;
  const { entry, document } = draft;
  const header = (
    <>
      <Notice tone="error" icon="alert-circle" message={getErrorCodeText(entry.rejectionCode ?? 'unknown')} />
      {replacementFile ? (
        <OriginalPreview file={replacementFile} title={t('preview.replacement')} />
      ) : (
        <StoredFilePreview document={document} />
      )}
      {sourceList.isOpen && <FileSourceList onPick={replaceFile} />}
      {!sourceList.isOpen && entry.mutation.kind === 'createDocument' && (
        <Button
          variant="tonal"
          isCompact
          icon="swap-horizontal"
          label={t('form.replaceFile')}
          onPress={sourceList.open}
        />
      )}
    </>
  );
  return (
    <DocumentForm
      title={t('form.correctTitle')}
      tripId={document.tripId}
      initialContent={document}
      hasUnsavedFile={replacementFile !== null}
      header={header}
      onSubmit={(content) => correctDraft(draft, content, replacementFile)}
      removal={{
        label: t('discard.action'),
        title: t('discard.title'),
        message: t('discard.message', { name: entry.label }),
        onConfirm: () => queue.discardEntry(entry.id),
      }}
    />
  );
}
