import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalWeather } from './ArrivalWeather';
import { CARD_PADDING, CardFrame, CardHeader } from './CardFrame';
import { CopyableValue, LabeledValue } from './CardValues';
import { DashedLine } from './DashedLine';
import { FlightNote } from './FlightNote';
import { FlightRoute } from './FlightRoute';
import { Perforation } from '../../../../components/Perforation';
import { useToday } from '../../../../hooks/useToday';
import { formatDay, formatTime } from '../../../../utils/dateFormats';
import { findCityByCode } from '../../../cities/findCityByCode';
import { type DocumentOf } from '../../documentTypes';
import { getArrivalDate, isConnection, type Segment } from '../../flightSegments';

/** A boarding pass: each flight above a perforation, and the stub below the last one. */
export function FlightCard({ document }: { document: DocumentOf<'flight'> }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'card' });
  const { segments, confirmation } = document.fields;
  // With several flights, times on the stub would not say which flight they belong to.
  const onlySegment = segments.length === 1 ? segments[0] : undefined;
  const { boardingTime, depTime } = onlySegment ?? {};
  return (
    <CardFrame document={document} isOnSolid>
      {segments.length === 0 && (
        <>
          <CardHeader document={document} isOnSolid />
          <SegmentDivider />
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
          <SegmentDivider />
        </Fragment>
      ))}
      {[boardingTime, depTime, confirmation].some(Boolean) && (
        <View style={styles.stub}>
          <LabeledValue isOnSolid label={t('boarding')} value={boardingTime && formatTime(boardingTime)} />
          <LabeledValue isOnSolid label={t('departs')} value={depTime && formatTime(depTime)} />
          <CopyableValue isOnSolid label={t('confirmation')} value={confirmation} />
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

function SegmentDivider(): ReactNode {
  return (
    <Perforation cardPadding={CARD_PADDING} style={styles.perforation}>
      <DashedLine />
    </Perforation>
  );
}

const styles = StyleSheet.create({
  segment: { gap: 4, paddingBottom: 2 },
  stub: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  perforation: { gap: 4, marginVertical: -10 },
});
