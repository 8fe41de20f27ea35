import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from './Button';
import { useDialogStore } from './dialogs';
import { StatusMessage } from './StatusMessage';
import { createStylesHook } from '../theme/createStylesHook';
import { radii } from '../theme/metrics';

/** Renders the dialog that `chooseAction` or `confirmAction` opened. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => dialog.close(null)}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <StatusMessage
            icon={dialog.icon ?? 'alert-circle'}
            tone="error"
            title={dialog.title}
            message={dialog.message}
          >
            {dialog.choices.map(({ label, variant }, index) => (
              <Button key={label} label={label} variant={variant} onPress={() => dialog.close(index)} />
            ))}
            <Button
              label={dialog.cancelLabel ?? t('cancel')}
              variant="neutral"
              onPress={() => dialog.close(null)}
            />
          </StatusMessage>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: '100%', maxWidth: 380, borderRadius: radii.card, backgroundColor: colors.surface },
}));
