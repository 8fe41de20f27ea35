import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useToday } from '../../../hooks/useToday';
import { getMonthStart } from '../../../utils/dates';
import { addMonths } from '../months';

interface MonthToolbarProps {
  month: string;
  summary: string;
  onChangeMonth: (month: string) => void;
}

export function MonthToolbar({ month, summary, onChangeMonth }: MonthToolbarProps): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'month' });
  const currentMonth = getMonthStart(useToday());
  return (
    <View style={styles.toolbar}>
      <AppText variant="secondary" weight="semibold" color="textSecondary" style={styles.summary}>
        {summary}
      </AppText>
      {month !== currentMonth && (
        <Button
          variant="text"
          isCompact
          label={t('today')}
          onPress={() => onChangeMonth(currentMonth)}
          style={styles.today}
        />
      )}
      <IconButton
        variant="plain"
        icon="chevron-back"
        accessibilityLabel={t('previous')}
        onPress={() => onChangeMonth(addMonths(month, -1))}
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        accessibilityLabel={t('next')}
        onPress={() => onChangeMonth(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  summary: { flex: 1 },
  today: { paddingHorizontal: 8 },
});
