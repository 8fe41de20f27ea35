import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarStack } from '../../../components/Avatar';
import { Notice } from '../../../components/Notice';
import { useToday } from '../../../hooks/useToday';
import { countRangeDays } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useFriendTrips } from '../../trips/hooks/useTrips';
import { describePresence } from '../presence';

interface PresenceNoticeProps {
  cityId: string | undefined;
  startDate: string | null;
  endDate: string | null;
}

/** The trip form's line with the trip's length and the friends who will be there. */
export const PresenceNotice = memo(function PresenceNotice({
  cityId,
  startDate,
  endDate,
}: PresenceNoticeProps) {
  const { t } = useTranslation('trips');
  const today = useToday();
  const cityTrips = useFriendTrips().trips.filter((trip) => trip.cityId === cityId && trip.endDate >= today);

  const fullRange = startDate && endDate && startDate <= endDate ? { startDate, endDate } : null;
  const startOnlyRange = startDate ? { startDate, endDate: startDate } : null;
  const presence = describePresence(cityTrips, fullRange ?? startOnlyRange);
  const message = joinDetails(fullRange && t('length', { count: countRangeDays(fullRange) }), presence?.text);

  if (!message) return null;
  if (!presence) return <Notice tone="info" icon="calendar-outline" message={message} />;
  return (
    <Notice
      tone={presence.hasOverlap ? 'overlap' : 'info'}
      leading={<AvatarStack people={presence.people} size={28} />}
      message={message}
    />
  );
});
