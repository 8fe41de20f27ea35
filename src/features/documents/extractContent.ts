import { createDocumentContent, MAX_SEGMENT_COUNT } from './documentFields';
import { type DocumentContent, type DocumentType } from './documentTypes';
import { getDeviceLocale } from '../../utils/dateFormats';
import { getToday } from '../../utils/dates';
import {
  findCountryName,
  type FlightBooking,
  type FlightSegment,
  parseFlightBooking,
  parseHotelBooking,
  type ParseOptions,
  parseReservation,
  parseVisa,
} from '../bookings';

export function getParseOptions(): ParseOptions {
  return { referenceDate: getToday(), locale: getDeviceLocale() };
}

/** Substitutes the city's code where the text names only a city that has several airports. */
export function getAirportCodes(segment: FlightSegment): { depAirport: string; arrAirport: string } {
  return {
    depAirport: segment.depAirport ?? segment.depCityId,
    arrAirport: segment.arrAirport ?? segment.arrCityId,
  };
}

export function createFlightContent({ confirmation, segments }: FlightBooking): DocumentContent {
  return createDocumentContent('flight', {
    confirmation,
    segments: segments
      .slice(0, MAX_SEGMENT_COUNT)
      .map((segment) => ({ ...segment, ...getAirportCodes(segment) })),
  });
}

/** Returns the card fields that the booking parser finds in `text`, or null when it finds none. */
export function extractContent(type: DocumentType, text: string): DocumentContent | null {
  const options = getParseOptions();
  switch (type) {
    case 'flight': {
      const booking = parseFlightBooking(text, options);
      return booking && createFlightContent(booking);
    }
    case 'hotel': {
      const booking = parseHotelBooking(text, options);
      return booking && createDocumentContent(type, booking);
    }
    case 'visa': {
      const visa = parseVisa(text, options);
      return (
        visa &&
        createDocumentContent(type, { ...visa, country: visa.country && findCountryName(visa.country) })
      );
    }
    case 'reservation': {
      const reservation = parseReservation(text, options);
      return reservation && createDocumentContent(type, reservation);
    }
  }
}
