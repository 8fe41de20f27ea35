import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { type ScreenProps } from '../../../types/navigation';
import { FileSourceList } from '../components/files/FileSourceList';
import { OriginalPreview } from '../components/files/OriginalPreview';
import { ReadingProgress } from '../components/files/ReadingProgress';
import { DocumentForm } from '../components/form/DocumentForm';
import { TypePicker } from '../components/TypePicker';
import { createDocumentContent } from '../documentFields';
import { type DocumentType } from '../documentTypes';
import { extractContent } from '../extractContent';
import { useDocumentMutations } from '../hooks/useDocumentMutations';
import { type ReadFile, useFileReading } from '../hooks/useFileReading';

export function AddDocumentScreen({ route }: ScreenProps<'AddDocument'>): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'add' });
  const [type, setType] = useState<DocumentType>('flight');
  const { reading, startReading, skipReading } = useFileReading();

  if (reading.status === 'reading') {
    return <ReadingProgress title={t('title')} file={reading.file} onSkip={skipReading} />;
  }
  if (reading.status === 'finished') {
    return <NewDocumentForm tripId={route.params.tripId} type={type} source={reading} />;
  }
  return (
    <StackScreen variant="close" title={t('title')}>
      <TypePicker value={type} onChange={setType} />
      <Section title={t('source')}>
        <FileSourceList onPick={startReading} />
      </Section>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('privacy')}
      </AppText>
    </StackScreen>
  );
}

interface NewDocumentFormProps {
  tripId: string;
  type: DocumentType;
  source: ReadFile;
}

function NewDocumentForm({ tripId, type, source: { file, text, failure } }: NewDocumentFormProps): ReactNode {
  const { t } = useTranslation('documents');
  const { createDocument } = useDocumentMutations();
  const [extracted] = useState(() => (text === null ? null : extractContent(type, text)));
  const message = text !== null && !extracted ? t('reading.nothingFound') : failure;
  return (
    <DocumentForm
      title={t(`types.${type}`)}
      tripId={tripId}
      initialContent={extracted ?? createDocumentContent(type)}
      hasUnsavedFile
      header={
        <>
          {message !== undefined && <Notice tone="info" icon="information-circle" message={message} />}
          <OriginalPreview file={file} caption={extracted ? t('preview.prefilled') : undefined} />
        </>
      }
      onSubmit={(content) => createDocument({ tripId, content, file, extracted })}
    />
  );
}
