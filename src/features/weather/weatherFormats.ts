import { type Profile, type Schemas } from '../../api/types';
import { type IconName } from '../../components/Icon';
import { i18n } from '../../i18n/i18n';

const MILLIMETERS_PER_INCH = 25.4;

export const CONDITION_ICONS: Record<Schemas['ForecastDay']['condition'], IconName> = {
  clear: 'sunny',
  partly_cloudy: 'partly-sunny',
  cloudy: 'cloudy',
  fog: 'reorder-three',
  rain: 'rainy',
  snow: 'snow',
  thunderstorm: 'thunderstorm',
};

export function formatTemperature(celsius: number, units: Profile['units']): string {
  return `${Math.round(units === 'metric' ? celsius : celsius * 1.8 + 32)}°`;
}

export function formatRainfall(millimeters: number, units: Profile['units']): string {
  const amount = units === 'metric' ? millimeters : (millimeters / MILLIMETERS_PER_INCH).toFixed(1);
  return i18n.t(`rainfall.${units}`, { ns: 'weather', amount });
}
