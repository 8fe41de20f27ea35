import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StatusMessage } from '../../../components/StatusMessage';
import { NoTripsMessage } from '../../trips/components/NoTripsMessage';
import { useOwnTrips } from '../../trips/hooks/useTrips';
import { type PeopleFilter } from '../hooks/usePeopleFilter';
import { type ListPeriod } from '../listRows';

export function EmptyListMessage({
  period,
  filter,
}: {
  period: ListPeriod;
  filter: PeopleFilter;
}): ReactNode {
  const { t } = useTranslation(['calendar', 'trips']);
  const navigation = useNavigation();
  const hasOwnTrips = useOwnTrips().trips.length > 0;

  if (filter.isActive) {
    return (
      <StatusMessage icon="options" title={t('filter.emptyTitle')} message={t('filter.empty')}>
        <Button variant="tonal" label={t('filter.clear')} onPress={filter.clearSelection} />
      </StatusMessage>
    );
  }
  if (period !== 'upcoming') {
    const title = t(period === 'recentPast' ? 'list.noRecentTitle' : 'list.noPastTitle');
    return <StatusMessage icon="time" title={title} message={t('list.noPast')} />;
  }
  if (!hasOwnTrips) return <NoTripsMessage />;
  return (
    <StatusMessage icon="airplane" title={t('list.noUpcomingTitle')} message={t('list.noUpcoming')}>
      <Button icon="add" label={t('trips:empty.action')} onPress={() => navigation.navigate('AddTrip')} />
    </StatusMessage>
  );
}
