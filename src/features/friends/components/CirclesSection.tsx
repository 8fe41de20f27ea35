import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from './QueryPlaceholder';
import { type Circle } from '../../../api/types';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useCircles } from '../hooks/useCircles';

/** The "Circles" heading with its loading, error and empty states. */
export function CirclesSection({
  renderCircles,
}: {
  renderCircles: (circles: Circle[]) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'circles' });
  const navigation = useNavigation();
  const query = useCircles();

  function openNewCircle(): void {
    navigation.navigate('Circle');
  }

  function renderContent(): ReactNode {
    if (!query.data) return <QueryPlaceholder query={query} rowCount={1} />;
    if (query.data.length > 0) return renderCircles(query.data);
    return (
      <Group>
        <ListRow
          leading={<IconTile icon="people-circle-outline" />}
          title={t('emptyTitle')}
          subtitle={t('emptyMessage')}
          onPress={openNewCircle}
        />
      </Group>
    );
  }

  return (
    <Section title={t('title')} action={{ label: t('new'), onPress: openNewCircle }}>
      {renderContent()}
    </Section>
  );
}
