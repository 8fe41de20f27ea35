import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArrivalWeather } from './ArrivalWeather';
import { CodeFact, Fact } from './CardFacts';
import { CARD_PADDING, CardFrame, CardHeader } from './CardFrame';
import { DashedLine } from './DashedLine';
import { FlightNote } from './FlightNote';
import { FlightRoute } from './FlightRoute';
import { useToday } from '../../../../hooks/useToday';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { radii } from '../../../../theme/metrics';
import { formatDay, formatTime } from '../../../../utils/dateFormats';
import { type DocumentOf } from '../../documentTypes';
import { findCityByCode, getArrivalDate, isConnection, type Segment } from '../../flightSegments';

const NOTCH_SIZE = 24;

/** A boarding pass: each flight above a perforation, and the stub below the last one. */
export function FlightCard({ document }: { document: DocumentOf<'flight'> }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'card' });
  const styles = useStyles();
  const { segments, confirmation } = document.fields;
  // With several flights, times on the stub would not say which flight they belong to.
  const onlySegment = segments.length === 1 ? segments[0] : undefined;
  const { boardingTime, depTime } = onlySegment ?? {};
  return (
    <CardFrame document={document} isOnSolid>
      {segments.length === 0 && (
        <>
          <CardHeader document={document} isOnSolid />
          <Perforation />
        </>
      )}
      {segments.map((segment, index) => (
        <Fragment key={index}>
          <View style={styles.segment}>
            <FlightRoute segment={segment} />
            {!onlySegment && segment.boardingTime !== null && (
              <FlightNote icon="walk" text={t('boardingAt', { time: formatTime(segment.boardingTime) })} />
            )}
            <ArrivalNotes segment={segment} hasWeather={!isConnection(segment, segments[index + 1])} />
          </View>
          <Perforation />
        </Fragment>
      ))}
      {[boardingTime, depTime, confirmation].some(Boolean) && (
        <View style={styles.stub}>
          <Fact isOnSolid label={t('boarding')} value={boardingTime && formatTime(boardingTime)} />
          <Fact isOnSolid label={t('departs')} value={depTime && formatTime(depTime)} />
          <CodeFact isOnSolid label={t('confirmation')} value={confirmation} />
        </View>
      )}
    </CardFrame>
  );
}

function ArrivalNotes({ segment, hasWeather }: { segment: Segment; hasWeather: boolean }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'card' });
  const today = useToday();
  const city = findCityByCode(segment.arrAirport);
  const date = getArrivalDate(segment);
  if (!date) return null;
  return (
    <>
      {date !== segment.depDate && (
        <FlightNote icon="calendar-outline" text={t('arrivesOn', { date: formatDay(date) })} />
      )}
      {hasWeather && city && date >= today && <ArrivalWeather cityId={city.id} date={date} />}
    </>
  );
}

function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.perforation}>
      <View style={styles.notch} />
      <DashedLine />
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: { gap: 4, paddingBottom: 2 },
  stub: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_PADDING - NOTCH_SIZE / 2,
    marginHorizontal: -CARD_PADDING - NOTCH_SIZE / 2,
    marginVertical: -10,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
}));
