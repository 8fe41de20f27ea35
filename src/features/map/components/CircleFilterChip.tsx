import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChip } from './FilterChip';
import { type Circle } from '../../../api/types';
import { IconTile } from '../../../components/IconTile';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useCircles } from '../../friends/hooks/useCircles';

interface CircleFilterChipProps {
  circle: Circle | undefined;
  onSelect: (circleId: string | null) => void;
}

export function CircleFilterChip({ circle, onSelect }: CircleFilterChipProps): ReactNode {
  const { t } = useTranslation(['map', 'friends']);
  const isNarrow = useIsNarrowScreen();
  const { data: circles = [] } = useCircles();
  const sheet = useDisclosure();
  if (circles.length === 0) return null;

  const label = circle?.name ?? t('circles.everyone');

  function selectCircle(circleId: string | null): void {
    sheet.close();
    onSelect(circleId);
  }

  return (
    <>
      <FilterChip
        isActive={circle !== undefined}
        icon={isNarrow ? 'people-outline' : undefined}
        label={isNarrow ? undefined : label}
        accessibilityLabel={t('circles.chip', { value: label })}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('circles.title')}
        subtitle={t('circles.subtitle')}
      >
        <View role="radiogroup" aria-label={t('circles.title')}>
          <OptionRow
            role="radio"
            leading={<IconTile icon="people" />}
            title={t('circles.everyone')}
            isSelected={circle === undefined}
            onPress={() => selectCircle(null)}
          />
          {circles.map(({ id, name, memberIds }) => (
            <OptionRow
              key={id}
              role="radio"
              leading={<IconTile icon="people-circle" tone="violet" />}
              title={name}
              subtitle={t('friends:friendCount', { count: memberIds.length })}
              isSelected={circle?.id === id}
              onPress={() => selectCircle(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
