import { mixed, object, string } from 'yup';

import { type City, type OwnTrip } from '../../api/types';
import { createTextSchema } from '../../forms/createTextSchema';
import { getErrorCodeText } from '../../i18n/getErrorText';
import { i18n } from '../../i18n/i18n';
import { type TripChanges } from '../../sync/mutations';
import { countRangeDays } from '../../utils/dates';
import { getChangedFields } from '../../utils/getChangedFields';

export const MAX_TITLE_LENGTH = 80;
const MAX_NOTES_LENGTH = 1000;
const MAX_TRIP_DAYS = 365;

const t = i18n.getFixedT(null, 'trips', 'validation');

export interface TripFormValues extends Pick<OwnTrip, 'title' | 'visibility' | 'circleId'> {
  city: City | null;
  startDate: string | null;
  endDate: string | null;
  notes: string;
}

/** The editable fields of a trip, validated. */
export type TripFields = Required<TripChanges>;

export const tripFormSchema = object({
  title: createTextSchema(MAX_TITLE_LENGTH).required(t('titleRequired')),
  city: mixed<City>().required(t('cityRequired')),
  startDate: string().required(t('startDateRequired')),
  endDate: string()
    .required(t('endDateRequired'))
    .test('range', (endDate, { parent: { startDate }, createError }) => {
      if (!startDate || !endDate) return true;
      const dayCount = countRangeDays({ startDate, endDate });
      if (dayCount < 1) return createError({ message: getErrorCodeText('end_before_start') });
      return dayCount <= MAX_TRIP_DAYS || createError({ message: getErrorCodeText('trip_too_long') });
    }),
  visibility: string<OwnTrip['visibility']>().required(),
  circleId: string()
    .nullable()
    .when('visibility', {
      is: 'circle',
      then: (schema) => schema.required(getErrorCodeText('circle_required')),
    }),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});

export function createFormValues(trip: Partial<OwnTrip> = {}): TripFormValues {
  return {
    title: trip.title ?? trip.city?.name ?? '',
    city: trip.city ?? null,
    startDate: trip.startDate ?? null,
    endDate: trip.endDate ?? null,
    visibility: trip.visibility ?? 'everyone',
    circleId: trip.circleId ?? null,
    notes: trip.notes ?? '',
  };
}

/** Sets the destination. The title is the city's name until the user has edited it. */
export function applyCity(values: TripFormValues, city: City): TripFormValues {
  const isTitleAutomatic = values.title.trim() === '' || values.title === values.city?.name;
  return { ...values, city, title: isTitleAutomatic ? city.name : values.title };
}

export function parseFormValues(values: TripFormValues): TripFields {
  const { circleId, notes, ...fields } = tripFormSchema.validateSync(values);
  return {
    ...fields,
    cityId: fields.city.id,
    circleId: fields.visibility === 'circle' ? (circleId ?? null) : null,
    notes: notes || null,
  };
}

/** Returns only what the user changed, so that another device's edits to other fields are preserved. */
export function getTripChanges(initial: TripFields, current: TripFields): TripChanges {
  const changes = getChangedFields(initial, current);
  // A circle is meaningless without its visibility, which another device may have changed.
  return 'circleId' in changes ? { ...changes, visibility: current.visibility } : changes;
}
