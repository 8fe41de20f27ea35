import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';
import { StatusMessage } from '../../../components/StatusMessage';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, SCREEN_MARGIN, shadows } from '../../../theme/metrics';
import { NoTripsMessage } from '../../trips/components/NoTripsMessage';
import { type TripsResult } from '../../trips/hooks/useTrips';
import { type Trip } from '../../trips/localTrips';
import { type MapFilters } from '../hooks/useMapFilters';

interface MapStatusCardProps {
  allTrips: TripsResult<Trip>;
  filters: MapFilters;
}

/** Replaces the carousel while there is no trip to show, and gives the reason. */
export function MapStatusCard(props: MapStatusCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        <MapStatus {...props} />
      </ScrollView>
    </View>
  );
}

function MapStatus({ allTrips, filters }: MapStatusCardProps): ReactNode {
  const { t } = useTranslation(['map', 'trips']);
  const navigation = useNavigation();
  if (allTrips.error) return <ErrorState error={allTrips.error} onRetry={allTrips.refetch} />;
  if (allTrips.isLoading) return <Skeleton shape="card" count={1} />;
  if (allTrips.trips.length === 0) return <NoTripsMessage />;
  if (filters.hasUserSelection) {
    return (
      <StatusMessage icon="funnel" title={t('noMatch.title')} message={t('noMatch.message')}>
        <Button variant="tonal" label={t('noMatch.action')} onPress={filters.resetFilters} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage icon="airplane" title={t('noUpcoming.title')} message={t('trips:empty.message')}>
      <Button icon="add" label={t('trips:empty.action')} onPress={() => navigation.navigate('AddTrip')} />
    </StatusMessage>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexShrink: 1,
    marginTop: 10,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.large,
  },
}));
