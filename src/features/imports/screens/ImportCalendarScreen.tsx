import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PermissionDeniedScreen } from '../../../components/PermissionDeniedScreen';
import { Skeleton } from '../../../components/Skeleton';
import { StackScreen } from '../../../components/StackScreen';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/DeviceServices';
import { type CalendarCandidate, createCalendarDraft } from '../calendarCandidates';
import { CalendarEventPicker } from '../components/CalendarEventPicker';
import { CalendarImportMessage } from '../components/CalendarImportMessage';
import { DraftReview } from '../components/DraftReview';
import { ManualTripButton } from '../components/ManualTripButton';
import { shortenLocation } from '../eventLocations';

export function ImportCalendarScreen(): ReactNode {
  const { t } = useTranslation('calendarImport');
  const { calendarReader } = useServices();
  const { status, requestPermission } = usePermission('calendar', calendarReader);
  const [selectedCandidates, setSelectedCandidates] = useState<CalendarCandidate[]>([]);

  function renderOrigin(index: number): ReactNode {
    const candidate = selectedCandidates[index];
    if (!candidate) return null;
    const message = t(candidate.city ? 'origin' : 'originWithoutCity', {
      location: shortenLocation(candidate.location),
    });
    return <Notice tone="info" icon="calendar-outline" message={message} />;
  }

  if (selectedCandidates.length > 0) {
    return <DraftReview drafts={selectedCandidates.map(createCalendarDraft)} renderHeader={renderOrigin} />;
  }
  switch (status) {
    case undefined:
      return (
        <StackScreen title={t('title')}>
          <Skeleton shape="row" count={6} />
        </StackScreen>
      );
    case 'undetermined':
      return (
        <CalendarImportMessage
          icon="calendar"
          title={t('permission.title')}
          message={t('permission.message')}
        >
          <Button label={t('permission.continue')} onPress={requestPermission} />
        </CalendarImportMessage>
      );
    case 'denied':
      return (
        <PermissionDeniedScreen
          screenTitle={t('title')}
          title={t('denied.title')}
          message={t('denied.message')}
        >
          <ManualTripButton variant="text" />
        </PermissionDeniedScreen>
      );
    case 'granted':
    case 'limited':
      return <CalendarEventPicker onSubmit={setSelectedCandidates} />;
  }
}
