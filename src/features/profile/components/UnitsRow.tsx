import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Profile } from '../../../api/types';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const MIN_LABEL_WIDTH = 94;

interface UnitsRowProps {
  value: Profile['units'];
  onChange: (units: Profile['units']) => void;
}

/** The control wraps below the label on a narrow screen or with large text. */
export function UnitsRow(props: UnitsRowProps): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'preferences' });
  const { fontScale } = useWindowDimensions();
  const options = UNIT_SYSTEMS.map((value) => ({ value, label: t(value) }));
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>
        <ListRow leading={<IconTile icon="thermometer-outline" />} title={t('units')} />
      </View>
      <View style={styles.control}>
        <SegmentedControl accessibilityLabel={t('units')} options={options} {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  control: { paddingVertical: 8 },
});
