import { array, type Lazy, lazy, number, object, type ObjectSchema, string } from 'yup';

import { type DocumentContent, type DocumentOf, type DocumentType } from './documentTypes';
import { type Segment } from './flightSegments';
import { createTextSchema } from '../../forms/createTextSchema';
import { i18n } from '../../i18n/i18n';

export const MAX_SEGMENT_COUNT = 50;
const MAX_TEXT_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 500;

const t = i18n.getFixedT(null, 'documents');

const optionalString = string().defined().nullable().default(null);
const optionalNumber = number().nullable().default(null);

function createOptionalTextSchema(max: number): Lazy<string | null> {
  const filledText = createTextSchema(max);
  const blankText = optionalString.transform(() => null);
  return lazy((text?: string | null) => (text?.trim() ? filledText : blankText));
}

function createEndDateSchema(startFieldName: string, message: string): typeof optionalString {
  return optionalString.test(
    'order',
    message,
    (date, { parent }) => !date || date >= (parent[startFieldName] ?? date),
  );
}

const shortText = createOptionalTextSchema(MAX_TEXT_LENGTH);

// An arrival may precede its departure in local time, when the flight crosses the date line.
const segmentSchema = object({
  flightNo: shortText,
  depAirport: shortText,
  arrAirport: shortText,
  depDate: optionalString,
  depTime: optionalString,
  arrDate: optionalString,
  arrTime: optionalString,
  boardingTime: optionalString,
});

export const EMPTY_SEGMENT: Segment = segmentSchema.cast({});

export const FIELD_SCHEMAS: { [Type in DocumentType]: ObjectSchema<DocumentOf<Type>['fields']> } = {
  flight: object({
    confirmation: shortText,
    segments: array(segmentSchema).default([]),
  }),
  hotel: object({
    name: shortText,
    address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
    lat: optionalNumber,
    lng: optionalNumber,
    checkInDate: optionalString,
    checkInTime: optionalString,
    checkOutDate: createEndDateSchema('checkInDate', t('form.checkOutBeforeCheckIn')),
    checkOutTime: optionalString,
    confirmation: shortText,
  }),
  visa: object({
    country: shortText,
    validFrom: optionalString,
    validTo: createEndDateSchema('validFrom', t('form.expiryBeforeStart')),
    number: shortText,
  }),
  reservation: object({
    venue: shortText,
    date: optionalString,
    time: optionalString,
    confirmation: shortText,
  }),
};

/** Returns the stored form of `values`: text trimmed, absent fields null and blank flights removed. */
export function createDocumentContent(type: DocumentType, values: object = {}): DocumentContent {
  const fields = FIELD_SCHEMAS[type].cast(values, { stripUnknown: true });
  // TypeScript cannot relate the schema that `type` selects to the matching member of the union.
  const content = { type, fields } as DocumentContent;
  if (content.type !== 'flight') return content;
  const segments = content.fields.segments.filter((segment) => Object.values(segment).some(Boolean));
  return { ...content, fields: { ...content.fields, segments } };
}

/** A flight document without flights starts with one blank flight to fill in. */
export function createFormValues({ type, fields }: DocumentContent): DocumentContent['fields'] {
  return type === 'flight' && fields.segments.length === 0
    ? { ...fields, segments: [EMPTY_SEGMENT] }
    : fields;
}
