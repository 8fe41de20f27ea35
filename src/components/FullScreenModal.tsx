import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { LargeTitleRow } from './TabScreen';
import { useAppTheme } from '../theme/theme';

interface FullScreenModalProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** For content that pans or zooms, whose gestures would drag a Sheet. It is mounted only while open. */
export function FullScreenModal({ isOpen, title, onClose, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  // On Android a modal is a separate window, outside the app's gesture handler root.
  return (
    <Modal
      visible={isOpen}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={{ flex: 1, paddingTop, paddingBottom, backgroundColor: colors.background }}
      >
        <LargeTitleRow
          title={title}
          action={<IconButton icon="close" accessibilityLabel={t('close')} onPress={onClose} />}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
