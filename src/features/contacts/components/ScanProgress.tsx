import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusMessage } from '../../../components/StatusMessage';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { useScanProgress } from '../hooks/useContactScan';

export function ScanProgress(): ReactNode {
  const { t } = useTranslation('contacts', { keyPrefix: 'progress' });
  const styles = useStyles();
  const { completedCount, totalCount } = useScanProgress();
  const percentage = totalCount === 0 ? 0 : Math.round((100 * completedCount) / totalCount);

  function getMessage(): string {
    if (totalCount === 0) return t('reading');
    return completedCount < totalCount ? t('hashing', { completedCount, totalCount }) : t('matching');
  }

  return (
    <StatusMessage icon="book" title={t('title')} message={getMessage()}>
      <View
        accessible
        role="progressbar"
        aria-label={t('title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.indicator, { width: `${percentage}%` }]} />
      </View>
    </StatusMessage>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.neutralContainer },
  indicator: { minWidth: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.accent },
}));
