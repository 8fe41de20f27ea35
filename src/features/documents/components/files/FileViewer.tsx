import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ZoomableImage } from './ZoomableImage';
import { Button } from '../../../../components/Button';
import { showError } from '../../../../components/messages';
import { StatusMessage } from '../../../../components/StatusMessage';
import { useServices } from '../../../../services/DeviceServices';
import { getFileKind, type ViewableFile } from '../../documentFiles';

/** Fills its parent with a PDF or a zoomable image. */
export function FileViewer({ file }: { file: ViewableFile }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'viewer' });
  const { PdfViewer, system } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const markViewerFailed = useCallback(() => setHasFailed(true), []);

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <StatusMessage icon="document-lock" tone="neutral" title={t('damagedTitle')} message={t('damaged')}>
          <Button
            variant="tonal"
            label={t('openElsewhere')}
            onPress={() => system.shareFile(file.uri, file.mimeType).catch(showError)}
          />
        </StatusMessage>
      </View>
    );
  }
  const Viewer = getFileKind(file) === 'pdf' ? PdfViewer : ZoomableImage;
  return <Viewer uri={file.uri} onError={markViewerFailed} />;
}

const styles = StyleSheet.create({ failure: { flex: 1, justifyContent: 'center', paddingBottom: 68 } });
