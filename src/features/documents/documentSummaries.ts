import { DOCUMENT_TYPES, type DocumentContent } from './documentTypes';
import { formatFlightNumber } from './flightSegments';
import { type TripDocument } from '../../api/types';
import { i18n } from '../../i18n/i18n';

const UNDATED_SORT_KEY = '9999';

const t = i18n.getFixedT(null, 'documents');

function findSpecificName({ type, fields }: DocumentContent): string | null | undefined {
  switch (type) {
    case 'flight': {
      const flightNo = fields.segments[0]?.flightNo;
      return flightNo && t('names.flight', { flightNumber: formatFlightNumber(flightNo) });
    }
    case 'hotel':
      return fields.name;
    case 'visa':
      return fields.country && t('names.visa', { country: fields.country });
    case 'reservation':
      return fields.venue;
  }
}

export function getDocumentName(content: DocumentContent): string {
  return findSpecificName(content) || t(`types.${content.type}`);
}

function getStart({ type, fields }: DocumentContent): { date?: string | null; time?: string | null } {
  switch (type) {
    case 'flight':
      return { date: fields.segments[0]?.depDate, time: fields.segments[0]?.depTime };
    case 'hotel':
      return { date: fields.checkInDate };
    case 'visa':
      return { date: fields.validFrom };
    case 'reservation':
      return fields;
  }
}

function getSortKey(document: TripDocument): string {
  const { date, time } = getStart(document);
  return [DOCUMENT_TYPES.indexOf(document.type), date ?? UNDATED_SORT_KEY, time, document.createdAt].join();
}

/** Orders by type, then chronologically with undated documents last. */
export function compareDocuments(first: TripDocument, second: TripDocument): number {
  const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}
