import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Button, type ButtonProps } from './Button';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

interface SectionProps {
  title: string;
  badge?: BadgeProps;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
  children?: ReactNode;
}

export function Section({ title, badge, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        {action && <Button variant="text" isCompact style={styles.action} {...action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  action: { paddingRight: 0 },
  content: { gap: 12 },
});
