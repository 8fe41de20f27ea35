import { useMutation } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { chooseAction } from '../../../../components/dialogs';
import { Group } from '../../../../components/Group';
import { type IconName } from '../../../../components/Icon';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { showError } from '../../../../components/messages';
import { useOpenSettings } from '../../../../hooks/useOpenSettings';
import { getErrorText } from '../../../../i18n/getErrorText';
import { useServices } from '../../../../services/DeviceServices';
import { type FileSource } from '../../../../services/filePicker';
import { type LocalFile } from '../../../../services/fileStore';
import { useAppTheme } from '../../../../theme/theme';
import { hasErrorCode } from '../../../../utils/CodedError';
import { validateFile } from '../../documentFiles';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera',
  photos: 'image',
  pdf: 'document-text',
};

interface FileSourceListProps {
  sources?: FileSource[];
  /** Receives only a file that is within the server's limits. */
  onPick: (file: LocalFile) => void;
  /** Further rows. */
  children?: ReactNode;
}

export function FileSourceList({
  sources = ['camera', 'photos', 'pdf'],
  onPick,
  children,
}: FileSourceListProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { filePicker } = useServices();
  const openSettings = useOpenSettings();
  const { colors } = useAppTheme();

  async function reportError(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'camera_permission_denied')) return showError(error);
    const shouldOpenSettings = await chooseAction({
      icon: 'camera',
      title: t('sources.cameraDenied'),
      message: getErrorText(error),
      choices: [{ label: t('common:openSettings'), variant: 'primary', value: true }],
    });
    if (shouldOpenSettings) openSettings();
  }

  const fileSelection = useMutation({
    async mutationFn(source: FileSource) {
      const file = await filePicker.pickFile(source);
      if (!file) return;
      validateFile(file);
      onPick(file);
    },
    onError: (error) => void reportError(error),
  });
  const pendingSource = fileSelection.isPending ? fileSelection.variables : null;

  return (
    <Group>
      {sources.map((source) => (
        <ListRow
          key={source}
          leading={<IconTile icon={SOURCE_ICONS[source]} />}
          title={t(`sources.${source}`)}
          subtitle={t(`sources.${source}Hint`)}
          trailing={
            source === pendingSource ? <ActivityIndicator aria-hidden color={colors.link} /> : undefined
          }
          disabled={fileSelection.isPending}
          onPress={() => fileSelection.mutate(source)}
        />
      ))}
      {children}
    </Group>
  );
}
