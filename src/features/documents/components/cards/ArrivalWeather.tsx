import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightNote } from './FlightNote';
import { formatDate } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { useUnits } from '../../../profile/hooks/useProfile';
import { useWeather } from '../../../weather/hooks/useWeather';
import { CONDITION_ICONS, formatTemperature } from '../../../weather/weatherFormats';

/** The forecast for `date`, or else the month's typical temperature, labelled as such. */
export function ArrivalWeather({ cityId, date }: { cityId: string; date: string }): ReactNode {
  const { t } = useTranslation(['weather', 'documents']);
  const units = useUnits();
  const { data: weather } = useWeather(cityId, { startDate: date, endDate: date });
  const forecast = weather?.forecast.find((day) => day.date === date);

  if (forecast) {
    const text = t('documents:card.forecast', {
      temperature: `${formatTemperature(forecast.highC, units)} / ${formatTemperature(forecast.lowC, units)}`,
      condition: t(`condition.${forecast.condition}`),
    });
    return <FlightNote icon={CONDITION_ICONS[forecast.condition]} text={text} />;
  }
  if (!weather?.seasonal) return null;
  const text = joinDetails(
    t('typical', { month: formatDate(date, 'month') }),
    t('around', { temperature: formatTemperature(weather.seasonal.meanC, units) }),
  );
  return <FlightNote icon="thermometer-outline" text={text} />;
}
