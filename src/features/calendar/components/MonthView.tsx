import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { EarlierTripsNotice } from './EarlierTripsNotice';
import { MonthPage } from './MonthPage';
import { MonthPager } from './MonthPager';
import { MonthToolbar } from './MonthToolbar';
import { AppText } from '../../../components/AppText';
import { Deferred } from '../../../components/Deferred';
import { Notice } from '../../../components/Notice';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dateFormats';
import { type DateRange } from '../../../utils/dates';
import { formatTripCounts } from '../calendarTexts';
import { type CalendarTrips } from '../hooks/useCalendarTrips';
import { MAX_GRID_FONT_SCALE, useGridMetrics } from '../hooks/useGridMetrics';
import { type PeopleFilter } from '../hooks/usePeopleFilter';
import { getMonthRange, listWeekDates } from '../months';

const CARD_PADDING = 6;

interface MonthViewProps {
  month: string;
  gridRange: DateRange;
  firstWeekday: number;
  calendar: CalendarTrips;
  filter: PeopleFilter;
  onChangeMonth: (month: string) => void;
}

export function MonthView({
  month,
  gridRange,
  firstWeekday,
  calendar,
  filter,
  onChangeMonth,
}: MonthViewProps): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const metrics = useGridMetrics();
  const { contentInset } = useTabBarLayout();
  const refreshControl = useRefreshControl();

  const { overlapIndex, loadedTrips, isLoading, isIncomplete } = calendar;
  const { includesTrip } = filter;
  const hasAllTrips = !filter.isActive && !isLoading && !isIncomplete;
  const trips = calendar.trips.filter(includesTrip);
  // The grid follows in a background render, so that a pressed chip or another screen paints first.
  const pageProps = useDeferredValue(
    useMemo(
      () => ({ firstWeekday, loadedTrips, includesTrip, isLoading, hasAllTrips }),
      [firstWeekday, loadedTrips, includesTrip, isLoading, hasAllTrips],
    ),
  );

  function changeMonth(nextMonth: string): void {
    onChangeMonth(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatDate(nextMonth, 'monthYear'));
  }

  function getSummary(): string {
    if (isLoading) return t('common:loading');
    return isIncomplete ? t('month.incomplete') : formatTripCounts(trips, overlapIndex, getMonthRange(month));
  }

  function renderNotice(): ReactNode {
    if (isIncomplete) return <EarlierTripsNotice onRetry={calendar.refetch} />;
    if (isLoading || trips.length > 0) return null;
    if (calendar.trips.length === 0) return <Notice tone="info" icon="airplane" message={t('month.empty')} />;
    return (
      <Notice
        tone="info"
        icon="options-outline"
        message={t('month.emptyFilter')}
        onPress={filter.clearSelection}
      />
    );
  }

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}
    >
      <View style={[styles.card, { width: metrics.gridWidth + 2 * CARD_PADDING }]}>
        <MonthToolbar month={month} summary={getSummary()} onChangeMonth={changeMonth} />
        {renderNotice()}
        <View aria-hidden style={styles.weekdays}>
          {listWeekDates(gridRange.startDate).map((date, column) => (
            <AppText
              key={column}
              variant="chip"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.weekday}
            >
              {formatDate(date, 'narrowWeekday')}
            </AppText>
          ))}
        </View>
        <Deferred>
          <MonthPager
            month={month}
            renderPage={(pageMonth) => <MonthPage month={pageMonth} {...pageProps} />}
            onChangeMonth={changeMonth}
          />
        </Deferred>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, alignItems: 'center' },
  card: {
    flexGrow: 1,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 2,
    paddingBottom: CARD_PADDING,
    borderRadius: radii.document,
    backgroundColor: colors.surface,
  },
  weekdays: { flexDirection: 'row', paddingVertical: 6 },
  weekday: { flex: 1 },
}));
