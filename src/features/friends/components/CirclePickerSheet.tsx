import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NewCircleSheet } from './NewCircleSheet';
import { QueryPlaceholder } from './QueryPlaceholder';
import { AvatarStack } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/Sheet';
import { StatusMessage } from '../../../components/StatusMessage';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useCircles } from '../hooks/useCircles';
import { useCircleSummaries } from '../hooks/useCircleSummaries';

interface CircleOptionsProps {
  selectedCircleId: string | null;
  onSelect: (circleId: string) => void;
}

interface CirclePickerSheetProps extends CircleOptionsProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Selects one of the user's circles, or creates one and selects it. */
export function CirclePickerSheet({
  isOpen,
  selectedCircleId,
  onSelect,
  onClose,
}: CirclePickerSheetProps): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'circles' });
  const newCircleSheet = useDisclosure();
  return (
    <>
      <Sheet
        isOpen={isOpen && !newCircleSheet.isOpen}
        onClose={onClose}
        title={t('pickerTitle')}
        subtitle={t('pickerSubtitle')}
        footer={<Button variant="tonal" icon="add" label={t('new')} onPress={newCircleSheet.open} />}
      >
        <CircleOptions selectedCircleId={selectedCircleId} onSelect={onSelect} />
      </Sheet>
      <NewCircleSheet isOpen={newCircleSheet.isOpen} onCreated={onSelect} onClose={newCircleSheet.close} />
    </>
  );
}

function CircleOptions({ selectedCircleId, onSelect }: CircleOptionsProps): ReactNode {
  const { t } = useTranslation('friends');
  const query = useCircles();
  const circles = useCircleSummaries(query.data);
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (circles.length === 0) {
    return (
      <StatusMessage
        icon="people-circle"
        title={t('circles.emptyTitle')}
        message={t('circles.emptyMessage')}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('circles.title')}>
      {circles.map(({ id, name, memberIds, members }) => (
        <OptionRow
          key={id}
          role="radio"
          leading={
            <View style={styles.members}>
              {members.length > 0 ? (
                <AvatarStack people={members} maxCount={2} />
              ) : (
                <IconTile icon="people-outline" tone="neutral" />
              )}
            </View>
          }
          title={name}
          subtitle={t('friendCount', { count: memberIds.length })}
          isSelected={id === selectedCircleId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ members: { width: 62, alignItems: 'center' } });
