import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarCandidateRow } from './CalendarCandidateRow';
import { Button } from '../../../components/Button';
import { GroupList } from '../../../components/GroupList';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { useProfile } from '../../profile/hooks/useProfile';
import { type CalendarCandidate } from '../calendarCandidates';

// Events in other cities come first, ahead of the many recurring appointments at home.
const SECTIONS = ['likely', 'other', 'imported'] as const;

function getSection(
  { city, isImported }: CalendarCandidate,
  homeCityId?: string | null,
): (typeof SECTIONS)[number] {
  if (isImported) return 'imported';
  return city && city.id !== homeCityId ? 'likely' : 'other';
}

interface CalendarCandidateListProps {
  candidates: CalendarCandidate[];
  selectedIds: ReadonlySet<string>;
  onSelect: (ids: string[], isSelected: boolean) => void;
  header: ReactNode;
}

export function CalendarCandidateList({
  candidates,
  selectedIds,
  onSelect,
  header,
}: CalendarCandidateListProps): ReactNode {
  const { t } = useTranslation('calendarImport');
  const refreshControl = useRefreshControl();
  const homeCityId = useProfile().data?.homeCityId;
  const items = useMemo(
    () =>
      SECTIONS.flatMap((section) =>
        candidates.filter((candidate) => getSection(candidate, homeCityId) === section),
      ),
    [candidates, homeCityId],
  );
  const likelyIds = items.filter((item) => getSection(item, homeCityId) === 'likely').map(({ id }) => id);
  const areLikelySelected = likelyIds.every((id) => selectedIds.has(id));

  function getSectionTitle(candidate: CalendarCandidate): string {
    const section = getSection(candidate, homeCityId);
    return t(`sections.${section === 'other' && likelyIds.length === 0 ? 'all' : section}`);
  }

  return (
    <GroupList
      items={items}
      getSectionTitle={getSectionTitle}
      renderRow={(candidate) => (
        <CalendarCandidateRow
          candidate={candidate}
          isSelected={selectedIds.has(candidate.id)}
          onSelect={onSelect}
        />
      )}
      header={
        <>
          {header}
          {likelyIds.length > 1 && (
            <Button
              variant="tonal"
              isCompact
              icon="checkmark-done"
              label={t(areLikelySelected ? 'deselectLikely' : 'selectLikely')}
              onPress={() => onSelect(likelyIds, !areLikelySelected)}
              style={styles.selectButton}
            />
          )}
        </>
      }
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({ selectButton: { alignSelf: 'flex-start' } });
