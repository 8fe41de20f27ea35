import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarCandidateList } from './CalendarCandidateList';
import { CalendarImportMessage } from './CalendarImportMessage';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { Skeleton } from '../../../components/Skeleton';
import { StackScreen } from '../../../components/StackScreen';
import { type CalendarCandidate } from '../calendarCandidates';
import { useCalendarCandidates } from '../hooks/useCalendarCandidates';

/** A whole screen on which the user selects the events to import. */
export function CalendarEventPicker({
  onSubmit,
}: {
  onSubmit: (candidates: CalendarCandidate[]) => void;
}): ReactNode {
  const { t } = useTranslation('calendarImport');
  const { candidates, isLoading, error, hasMatchFailed, refetch } = useCalendarCandidates();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const updateSelection = useCallback((ids: string[], isSelected: boolean) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      ids.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }, []);

  if (error || isLoading) {
    return (
      <PlaceholderScreen
        title={t('title')}
        skeleton={<Skeleton shape="row" count={6} />}
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (candidates.length === 0) {
    return (
      <CalendarImportMessage icon="calendar-clear" title={t('empty.title')} message={t('empty.message')} />
    );
  }

  const importableCandidates = candidates.filter(({ isImported }) => !isImported);
  const selectedCandidates = importableCandidates.filter(({ id }) => selectedIds.has(id));
  const reviewButton = (
    <Button
      label={t('review', { count: selectedCandidates.length })}
      isDisabled={selectedCandidates.length === 0}
      onPress={() => onSubmit(selectedCandidates)}
    />
  );
  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      footer={importableCandidates.length > 0 && reviewButton}
    >
      <CalendarCandidateList
        candidates={candidates}
        selectedIds={selectedIds}
        onSelect={updateSelection}
        header={
          <>
            <AppText variant="secondary" color="textSecondary">
              {t(importableCandidates.length > 0 ? 'intro' : 'allImported')}
            </AppText>
            {hasMatchFailed && (
              <Notice icon="cloud-offline-outline" message={t('matchFailed')} onPress={refetch} />
            )}
          </>
        }
      />
    </StackScreen>
  );
}
