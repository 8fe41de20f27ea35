import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns the function that opens a notification's trip, or Friends when its `tripId` is null. */
export function useOpenNotification(): (tripId: string | null) => void {
  const navigation = useNavigation();
  return useCallback(
    (tripId) => {
      if (tripId) navigation.navigate('TripDetail', { tripId }, { pop: true });
      else navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true });
    },
    [navigation],
  );
}
