import { readFlightBooking } from './flight';
import { readHotelBooking } from './hotel';
import { readReservation } from './reservation';
import { isDayFirstLanguage } from './text/language';
import { createSourceText, type SourceText } from './text/sourceText';
import type { DateOptions } from './tokens/resolveDates';
import type { ParseOptions } from './types';
import { readVisa } from './visa';

export { findAirlineName } from './airports/airlines';
export { findAirport, findAirportCity, listAirportCities } from './airports/airports';
export { findCountryName } from './airports/countries';
export { joinRecognizedLines } from './text/recognizedLines';
export type * from './types';

export const MAX_BOOKING_TEXT_LENGTH = 100_000;

/** Returns null when `text` holds no such booking or is longer than `MAX_BOOKING_TEXT_LENGTH`. */
type Parser<Result> = (text: string, options: ParseOptions) => Result | null;

function createParser<Result>(
  read: (source: SourceText, options: DateOptions) => Result | null,
): Parser<Result> {
  return (text, options) => {
    if (text.length > MAX_BOOKING_TEXT_LENGTH) return null;
    const source = createSourceText(text);
    return read(source, isDayFirstLanguage(source) ? { ...options, dateOrder: 'dayFirst' } : options);
  };
}

export const parseFlightBooking = createParser(readFlightBooking);
export const parseHotelBooking = createParser(readHotelBooking);
export const parseVisa = createParser(readVisa);
export const parseReservation = createParser(readReservation);
