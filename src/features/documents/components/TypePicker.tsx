import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { DOCUMENT_TYPES, type DocumentType, TYPE_ICONS } from '../documentTypes';

interface TypePickerProps {
  value: DocumentType;
  onChange: (type: DocumentType) => void;
}

export function TypePicker({ value, onChange }: TypePickerProps): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('add.type')} style={styles.grid}>
      {DOCUMENT_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-label={t(`types.${type}`)}
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.option, type === value && styles.selectedOption]}
        >
          <View style={styles.icons}>
            <IconTile {...TYPE_ICONS[type]} />
            {type === value && <Icon name="checkmark-circle" size={24} color="link" />}
          </View>
          <AppText weight="semibold">{t(`types.${type}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  option: {
    flexGrow: 1,
    minWidth: '47%',
    gap: 8,
    padding: 12,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.link },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
