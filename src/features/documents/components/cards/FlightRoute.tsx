import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DashedLine } from './DashedLine';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Icon } from '../../../../components/Icon';
import { formatDay, formatTime } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { findAirlineName } from '../../../bookings';
import { findCityByCode, formatFlightNumber, type Segment } from '../../flightSegments';

const AIRPORT_CODE_LENGTH = 3;

/** The airline, date, flight number, airports and times of one flight. */
export function FlightRoute({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation('documents');
  const { flightNo, depAirport, arrAirport, depDate, depTime, arrTime } = segment;
  const airlineName = (flightNo && findAirlineName(flightNo)) || t('types.flight');
  return (
    <View style={styles.route}>
      <View style={styles.heading}>
        <AppText variant="label" color="onSolidSecondary" style={styles.airline}>
          {joinDetails(airlineName, depDate && formatDay(depDate))}
        </AppText>
        {flightNo ? <Badge tone="onSolid" label={formatFlightNumber(flightNo)} /> : null}
      </View>
      {[depAirport, arrAirport, depTime, arrTime].some(Boolean) && (
        <View style={styles.endpoints}>
          <Endpoint
            airport={depAirport}
            time={depTime}
            fallbackCaption={t('card.departs')}
            textAlign="left"
          />
          <View style={styles.path}>
            <DashedLine />
            <Icon name="airplane" size={24} color="onSolidAccent" />
            <DashedLine />
          </View>
          <Endpoint
            airport={arrAirport}
            time={arrTime}
            fallbackCaption={t('card.arrives')}
            textAlign="right"
          />
        </View>
      )}
    </View>
  );
}

interface EndpointProps {
  airport: string | null;
  time: string | null;
  /** Describes `time` when it takes the place of a missing `airport`. */
  fallbackCaption: string;
  textAlign: 'left' | 'right';
}

function Endpoint({ airport, time, fallbackCaption, textAlign }: EndpointProps): ReactNode {
  const timeText = time && formatTime(time);
  const caption = airport ? joinDetails(findCityByCode(airport)?.name, timeText) : time && fallbackCaption;
  return (
    <View style={styles.endpoint}>
      <AppText
        variant={airport?.length === AIRPORT_CODE_LENGTH ? 'hero' : 'cardTitle'}
        color="onSolid"
        numberOfLines={3}
        maxFontSizeMultiplier={1}
        style={[airport?.length !== AIRPORT_CODE_LENGTH && styles.smallHeadline, { textAlign }]}
      >
        {airport || timeText}
      </AppText>
      <AppText
        variant="secondary"
        weight="medium"
        color="onSolid"
        maxFontSizeMultiplier={1.5}
        style={{ textAlign }}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  route: { gap: 8, paddingBottom: 4 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  airline: { flex: 1, minWidth: '50%' },
  endpoints: { flexDirection: 'row' },
  endpoint: { flex: 3 },
  smallHeadline: { paddingVertical: 9 },
  path: { flex: 1.8, height: 42, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
