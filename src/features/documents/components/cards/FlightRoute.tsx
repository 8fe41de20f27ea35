import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DashedLine } from './DashedLine';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Icon } from '../../../../components/Icon';
import { formatDay, formatTime } from '../../../../utils/dateFormats';
import { joinDetails, preventLineBreaks } from '../../../../utils/text';
import { findAirlineName } from '../../../bookings';
import { findCityByCode } from '../../../cities/findCityByCode';
import { formatFlightNumber, type Segment } from '../../flightSegments';

const AIRPORT_CODE_LENGTH = 3;

interface Endpoint {
  airport: string | null;
  time: string | null;
  /** Describes `time` when it is the headline, for lack of an `airport`. */
  timeLabel: string;
  textAlign: 'left' | 'right';
}

/** The airline, date, flight number, airports and times of one flight. */
export function FlightRoute({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation('documents');
  const { flightNo, depAirport, arrAirport, depDate, depTime, arrTime } = segment;
  const airlineName = (flightNo && findAirlineName(flightNo)) || t('types.flight');
  const departure: Endpoint = {
    airport: depAirport,
    time: depTime,
    timeLabel: t('card.departs'),
    textAlign: 'left',
  };
  const arrival: Endpoint = {
    airport: arrAirport,
    time: arrTime,
    timeLabel: t('card.arrives'),
    textAlign: 'right',
  };
  return (
    <View style={styles.route}>
      <View style={styles.heading}>
        <AppText variant="label" color="onSolidSecondary" style={styles.airline}>
          {joinDetails(airlineName, depDate && preventLineBreaks(formatDay(depDate)))}
        </AppText>
        {flightNo ? <Badge tone="onSolid" label={formatFlightNumber(flightNo)} /> : null}
      </View>
      {[depAirport, arrAirport, depTime, arrTime].some(Boolean) && (
        <View>
          <View style={styles.headlines}>
            <Headline {...departure} />
            <View style={styles.path}>
              <DashedLine />
              <Icon name="airplane" size={24} color="onSolidAccent" />
              <DashedLine />
            </View>
            <Headline {...arrival} />
          </View>
          <View style={styles.captions}>
            <Caption {...departure} />
            <Caption {...arrival} />
          </View>
        </View>
      )}
    </View>
  );
}

function Headline({ airport, time, textAlign }: Endpoint): ReactNode {
  const isAirportName = airport !== null && airport.length > AIRPORT_CODE_LENGTH;
  const timeOrCodeVariant = airport ? 'hero' : 'sheetTitle';
  return (
    <AppText
      variant={isAirportName ? 'cardTitle' : timeOrCodeVariant}
      color="onSolid"
      numberOfLines={3}
      maxFontSizeMultiplier={1}
      style={[styles.headline, { textAlign }]}
    >
      {airport || (time && formatTime(time))}
    </AppText>
  );
}

function Caption({ airport, time, timeLabel, textAlign }: Endpoint): ReactNode {
  return (
    <AppText variant="secondary" weight="medium" color="onSolid" style={[styles.caption, { textAlign }]}>
      {airport ? joinDetails(findCityByCode(airport)?.name, time && formatTime(time)) : time && timeLabel}
    </AppText>
  );
}

const styles = StyleSheet.create({
  route: { gap: 8, paddingBottom: 4 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  airline: { flex: 1, minWidth: '50%' },
  headlines: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headline: { maxWidth: '40%' },
  path: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  captions: { flexDirection: 'row', gap: 8 },
  caption: { flexGrow: 1, flexShrink: 1 },
});
