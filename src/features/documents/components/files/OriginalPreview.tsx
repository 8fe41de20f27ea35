import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FileThumbnail } from './FileThumbnail';
import { FileViewer } from './FileViewer';
import { FullScreenModal } from '../../../../components/FullScreenModal';
import { Group } from '../../../../components/Group';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { getFileKind, type ViewableFile } from '../../documentFiles';

interface OriginalPreviewProps {
  file: ViewableFile;
  title?: string;
  caption?: string;
  /** Further rows. */
  children?: ReactNode;
}

/** A thumbnail above a form. It opens the file at full size without leaving the form. */
export function OriginalPreview({ file, title, caption, children }: OriginalPreviewProps): ReactNode {
  const { t } = useTranslation('documents');
  const viewer = useDisclosure();
  const texts = { title: title ?? t(`preview.${getFileKind(file)}`), subtitle: caption ?? t('preview.hint') };

  function openViewer(): void {
    Keyboard.dismiss();
    viewer.open();
  }

  return (
    <View>
      <Group>
        <ListRow
          {...texts}
          aria-label={t('preview.open', texts)}
          leading={<FileThumbnail file={file} width={64} />}
          trailing={<Icon name="expand-outline" color="link" />}
          onPress={openViewer}
        />
        {children}
      </Group>
      <FullScreenModal isOpen={viewer.isOpen} title={t('viewer.title')} onClose={viewer.close}>
        <FileViewer file={file} />
      </FullScreenModal>
    </View>
  );
}
