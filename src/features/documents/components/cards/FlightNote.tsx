import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';

/** A caption below a flight's route. */
export function FlightNote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="onSolidAccent" />
      <AppText variant="secondary" color="onSolidSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
