import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 8, paddingTop: 4, paddingBottom: 12 } });
