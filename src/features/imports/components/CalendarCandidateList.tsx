import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarCandidateRow } from './CalendarCandidateRow';
import { GroupItem } from '../../../components/Group';
import { Section } from '../../../components/Section';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { useProfile } from '../../profile/hooks/useProfile';
import { type CalendarCandidate } from '../calendarCandidates';

type SectionName = 'likely' | 'other' | 'all' | 'imported';

type Row =
  | { kind: 'heading'; key: SectionName; candidateIds: string[] }
  | { kind: 'candidate'; key: string; candidate: CalendarCandidate; isFirst: boolean; isLast: boolean };

function buildSectionRows(name: SectionName, candidates: CalendarCandidate[]): Row[] {
  if (candidates.length === 0) return [];
  return [
    { kind: 'heading', key: name, candidateIds: candidates.map(({ id }) => id) },
    ...candidates.map((candidate, index): Row => ({
      kind: 'candidate',
      key: candidate.id,
      candidate,
      isFirst: index === 0,
      isLast: index === candidates.length - 1,
    })),
  ];
}

/** Puts events in other cities first, where weekly appointments at home cannot outnumber them. */
function buildRows(candidates: CalendarCandidate[], homeCityId: string | null): Row[] {
  const isLikelyTrip = ({ city }: CalendarCandidate): boolean => city !== null && city.id !== homeCityId;
  const imported = candidates.filter((candidate) => candidate.isImported);
  const available = candidates.filter((candidate) => !candidate.isImported);
  const likely = available.filter(isLikelyTrip);
  const unlikely = available.filter((candidate) => !isLikelyTrip(candidate));
  return [
    ...buildSectionRows('likely', likely),
    ...buildSectionRows(likely.length > 0 ? 'other' : 'all', unlikely),
    ...buildSectionRows('imported', imported),
  ];
}

interface CalendarCandidateListProps {
  candidates: CalendarCandidate[];
  selectedIds: ReadonlySet<string>;
  onSelect: (ids: string[], isSelected: boolean) => void;
  header: ReactElement;
}

export function CalendarCandidateList({
  candidates,
  selectedIds,
  onSelect,
  header,
}: CalendarCandidateListProps): ReactNode {
  const { t } = useTranslation('calendarImport');
  const refreshControl = useRefreshControl();
  const homeCityId = useProfile().data?.homeCityId ?? null;
  const rows = useMemo(() => buildRows(candidates, homeCityId), [candidates, homeCityId]);

  function renderRow({ item }: { item: Row }): ReactElement {
    if (item.kind === 'candidate') {
      return (
        <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <CalendarCandidateRow
            candidate={item.candidate}
            isSelected={selectedIds.has(item.key)}
            onSelect={onSelect}
          />
        </GroupItem>
      );
    }
    const areAllSelected = item.candidateIds.every((id) => selectedIds.has(id));
    const selectAllAction = {
      label: t(areAllSelected ? 'deselectAll' : 'selectAll'),
      onPress: () => onSelect(item.candidateIds, !areAllSelected),
    };
    return (
      <Section
        title={t(`sections.${item.key}`)}
        action={item.key === 'likely' ? selectAllAction : undefined}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 } });
