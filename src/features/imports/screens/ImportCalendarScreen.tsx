import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { showError } from '../../../components/messages';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { StackScreen } from '../../../components/StackScreen';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/DeviceServices';
import { type CalendarCandidate, createCalendarDraft } from '../calendarCandidates';
import { CalendarEventPicker } from '../components/CalendarEventPicker';
import { CalendarImportMessage } from '../components/CalendarImportMessage';
import { DraftReview } from '../components/DraftReview';
import { shortenLocation } from '../eventLocations';

export function ImportCalendarScreen(): ReactNode {
  const { t } = useTranslation(['calendarImport', 'common']);
  const { calendarReader, system } = useServices();
  const { status, requestPermission } = usePermission('calendar', calendarReader);
  const [chosenCandidates, setChosenCandidates] = useState<CalendarCandidate[]>([]);

  function renderOrigin(index: number): ReactNode {
    const candidate = chosenCandidates[index];
    if (!candidate) return null;
    const message = t(candidate.city ? 'origin' : 'originWithoutCity', {
      location: shortenLocation(candidate.location),
    });
    return <Notice tone="info" icon="calendar-outline" message={message} />;
  }

  if (chosenCandidates.length > 0) {
    return <DraftReview drafts={chosenCandidates.map(createCalendarDraft)} renderHeader={renderOrigin} />;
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
        <CalendarImportMessage
          icon="lock-closed"
          tone="neutral"
          title={t('denied.title')}
          message={t('denied.message')}
        >
          <Button
            icon="settings-outline"
            label={t('common:openSettings')}
            onPress={() => system.openSettings().catch(showError)}
          />
        </CalendarImportMessage>
      );
    case 'granted':
    case 'limited':
      return <CalendarEventPicker onSubmit={setChosenCandidates} />;
  }
}
