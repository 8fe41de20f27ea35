import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { Button } from './Button';
import { useDialogStore } from './dialogs';
import { StatusMessage } from './StatusMessage';
import { createStylesHook } from '../theme/createStylesHook';
import { radii } from '../theme/metrics';

const animations = css.create({
  fadeIn: { animationName: css.keyframes({ from: { opacity: 0 } }), animationDuration: 150 },
});

/** Renders the dialog that `chooseAction` or `confirmAction` opened. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  // The Modal itself is not animated, because iOS drops a modal that opens while another one animates out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={() => dialog.close(null)}
    >
      <Animated.View style={[styles.window, animations.fadeIn]}>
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
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { flex: 1 },
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: '100%', maxWidth: 380, borderRadius: radii.card, backgroundColor: colors.surface },
}));
