import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { type IconName } from './Icon';
import { IconTile } from './IconTile';
import { type Tone } from '../theme/tones';

interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** An icon disc, a title, one sentence and the actions: empty states, errors, permissions and dialogs. */
export function StatusMessage({ icon, tone, title, message, children }: StatusMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile shape="disc" icon={icon} tone={tone} />
      <AppText role="heading" variant="sheetTitle" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: 24 },
  title: { alignSelf: 'stretch', marginTop: 14 },
  message: { alignSelf: 'stretch', marginTop: 6, fontSize: 15, lineHeight: 21 },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 18 },
});
