import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { CirclePickerSheet } from '../../friends/components/CirclePickerSheet';
import { useCircle } from '../../friends/hooks/useCircles';
import { useFriends } from '../../friends/hooks/useFriends';
import { type Audience, VISIBILITY_ICONS } from '../audience';

interface VisibilityFieldProps {
  value: Audience;
  error?: string;
  onChange: (audience: Audience) => void;
}

export function VisibilityField({ value, error, onChange }: VisibilityFieldProps): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'visibility' });
  const styles = useStyles();
  const circlePicker = useDisclosure();
  const friendCount = useFriends().data?.length ?? 0;
  const circleName = useCircle(value.circleId)?.name;
  const hints = {
    everyone: t('everyoneHint', { count: friendCount }),
    circle: circleName ?? t('circleHint'),
    private: t('privateHint'),
  };

  function selectVisibility(visibility: Audience['visibility']): void {
    if (visibility === 'circle') circlePicker.open();
    else onChange({ visibility, circleId: null });
  }

  function selectCircle(circleId: string): void {
    circlePicker.close();
    onChange({ visibility: 'circle', circleId });
  }

  return (
    <Section title={t('title')}>
      <View role="radiogroup" aria-label={t('title')} style={styles.options}>
        {(['everyone', 'circle', 'private'] as const).map((visibility) => {
          const isSelected = visibility === value.visibility;
          const color = isSelected ? 'link' : 'text';
          return (
            <Touchable
              key={visibility}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectVisibility(visibility)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon name={VISIBILITY_ICONS[visibility]} size={24} color={color} />
              <AppText
                variant="secondary"
                weight="semibold"
                color={color}
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {t(visibility)}
              </AppText>
              <AppText variant="chip" weight="regular" color="textSecondary" isCentered numberOfLines={2}>
                {hints[visibility]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError error={error} />
      <CirclePickerSheet
        isOpen={circlePicker.isOpen}
        selectedCircleId={value.circleId}
        onSelect={selectCircle}
        onClose={circlePicker.close}
      />
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  options: { flexDirection: 'row', gap: 10 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 15,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.link,
    backgroundColor: colors.linkContainer,
    boxShadow: `0 0 0 1px ${colors.link}`,
  },
}));
