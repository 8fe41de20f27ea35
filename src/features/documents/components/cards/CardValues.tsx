import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { copyText, showError } from '../../../../components/messages';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE, radii } from '../../../../theme/metrics';
import { useAppTheme } from '../../../../theme/theme';
import { type Tone, tones } from '../../../../theme/tones';

interface LabeledValueProps {
  label: string;
  value: string | null | undefined;
  isOnSolid?: boolean;
}

/** A labelled value. It renders nothing when `value` is empty. */
export function LabeledValue({
  label,
  value,
  isOnSolid,
  trailing,
}: LabeledValueProps & { trailing?: ReactNode }): ReactNode {
  if (!value) return null;
  return (
    <View style={styles.field}>
      <AppText variant="label" color={isOnSolid ? 'onSolidSecondary' : 'textSecondary'}>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="cardTitle" color={isOnSolid ? 'onSolid' : 'text'} style={styles.value}>
          {value}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

/** A LabeledValue that copies its value on tap. */
export function CopyableValue(props: LabeledValueProps): ReactNode {
  const { t } = useTranslation('documents');
  const { label, value, isOnSolid } = props;
  if (!value) return null;
  return (
    <Touchable
      aria-label={t('card.copy', { label, code: value })}
      onPress={() => copyText(value).catch(showError)}
      style={styles.code}
    >
      <LabeledValue
        {...props}
        trailing={
          <Icon name="copy-outline" size={17} color={isOnSolid ? 'onSolidSecondary' : 'textSecondary'} />
        }
      />
    </Touchable>
  );
}

interface ValueTilesProps {
  tone: Tone;
  /** The first non-empty line of a tile is its headline. A tile without one is omitted. */
  tiles: { label: string; lines: (string | null)[] }[];
}

export function ValueTiles({ tone, tiles }: ValueTilesProps): ReactNode {
  const backgroundColor = useAppTheme().colors[tones[tone].container];
  const filledTiles = tiles
    .map(({ label, lines }) => ({ label, lines: lines.filter(Boolean) }))
    .filter(({ lines }) => lines.length > 0);
  if (filledTiles.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {filledTiles.map(({ label, lines: [headline, caption] }) => (
        <View key={label} accessible style={[styles.tile, { backgroundColor }]}>
          <LabeledValue label={label} value={headline} />
          {caption ? (
            <AppText variant="secondary" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
  code: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', alignSelf: 'flex-start' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: 2, padding: 12, borderRadius: radii.input },
});
