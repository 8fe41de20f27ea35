import { getCalendars } from 'expo-localization';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabScreen } from '../../../components/TabScreen';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { useToday } from '../../../hooks/useToday';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dateFormats';
import { getMonthStart } from '../../../utils/dates';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { FilterChips } from '../components/FilterChips';
import { MonthView } from '../components/MonthView';
import { TripList } from '../components/TripList';
import { useCalendarTrips } from '../hooks/useCalendarTrips';
import { usePeopleFilter } from '../hooks/usePeopleFilter';
import { getPeriodRange, type ListPeriod } from '../listRows';
import { getGridRange } from '../months';

const VIEWS = ['month', 'list'] as const;
const MONDAY = 1;

/** Returns 0 for Sunday, which expo-localization numbers 1. */
function getFirstWeekday(): number {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday === null ? MONDAY : firstWeekday - 1;
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { contentInset } = useTabBarLayout();
  const [firstWeekday] = useState(getFirstWeekday);
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [month, setMonth] = useState(getMonthStart(today));
  const [period, setPeriod] = useState<ListPeriod>('upcoming');

  const range = useMemo(
    () => (view === 'month' ? getGridRange(month, firstWeekday) : getPeriodRange(period, today)),
    [view, month, firstWeekday, period, today],
  );
  const calendar = useCalendarTrips(range);
  const filter = usePeopleFilter();
  const listTitle = t(period === 'upcoming' ? 'list.upcoming' : 'list.past');

  function renderContent(): ReactNode {
    if (calendar.error) {
      return (
        <ScrollView contentContainerStyle={[styles.error, { paddingBottom: contentInset }]}>
          <ErrorState error={calendar.error} onRetry={calendar.refetch} />
        </ScrollView>
      );
    }
    if (view === 'list') {
      return <TripList period={period} calendar={calendar} filter={filter} onChangePeriod={setPeriod} />;
    }
    return (
      <MonthView
        month={month}
        gridRange={range}
        firstWeekday={firstWeekday}
        calendar={calendar}
        filter={filter}
        onChangeMonth={setMonth}
      />
    );
  }

  return (
    <TabScreen
      title={view === 'month' ? formatDate(month, 'shortMonthYear') : listTitle}
      action={
        <SegmentedControl
          accessibilityLabel={t('view.label')}
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      <FilterChips filter={filter} trips={calendar.trips} />
      {!calendar.error && <SyncNotice style={styles.syncNotice} />}
      {renderContent()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN },
  syncNotice: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10 },
});
