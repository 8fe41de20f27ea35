import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type TripDocument } from '../../../api/types';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { showError } from '../../../components/messages';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { useServices } from '../../../services/DeviceServices';
import { useDocumentFile } from '../../../sync/useDocumentFile';
import { useAppTheme } from '../../../theme/theme';
import { type ScreenProps } from '../../../types/navigation';
import { FileViewer } from '../components/files/FileViewer';
import { MissingDocument } from '../components/MissingDocument';
import { getDocumentName } from '../documentSummaries';
import { useDocuments } from '../hooks/useDocuments';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactNode {
  const document = useDocuments().documents.find(({ id }) => id === route.params.documentId);
  return document ? <DocumentViewer document={document} /> : <MissingDocument />;
}

function DocumentViewer({ document }: { document: TripDocument }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'viewer' });
  const { system } = useServices();
  const { colors } = useAppTheme();
  const { data: uri, isFetching, refetch } = useDocumentFile(document);
  const title = getDocumentName(document);

  if (uri) {
    const shareButton = (
      <IconButton
        icon="share-outline"
        accessibilityLabel={t('share')}
        onPress={() => system.shareFile(uri, document.mimeType).catch(showError)}
      />
    );
    return (
      <StackScreen title={title} isScrollable={false} action={shareButton}>
        <FileViewer file={{ uri, mimeType: document.mimeType }} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title} isCentered>
      {isFetching ? (
        <StatusMessage icon="cloud-download" title={t('downloadingTitle')} message={t('downloading')}>
          <ActivityIndicator aria-label={t('downloadingTitle')} color={colors.link} />
        </StatusMessage>
      ) : (
        <StatusMessage
          icon="cloud-offline"
          tone="neutral"
          title={t('notDownloadedTitle')}
          message={t('notDownloaded')}
        >
          <Button variant="tonal" icon="refresh" label={t('retry')} onPress={refetch} />
        </StatusMessage>
      )}
    </StackScreen>
  );
}
