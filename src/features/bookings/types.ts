/**
 * Dates are `YYYY-MM-DD` and times are `HH:mm`, both in the local time that the document prints.
 * A field that the text does not establish is absent.
 */

export interface ParseOptions {
  /** Today's date on the device. Dates without a year are resolved from it. */
  referenceDate: string;
  /** The device's BCP 47 tag. It decides `03/04/2027` when the text gives no evidence. */
  locale: string;
}

export interface FlightSegment {
  /** The marketing carrier's code and number, without spaces or leading zeros. */
  flightNo?: string;
  /** IATA code. Absent when the text names only a city that has several airports. */
  depAirport?: string;
  arrAirport?: string;
  depCityId: string;
  arrCityId: string;
  depDate?: string;
  depTime?: string;
  arrDate?: string;
  arrTime?: string;
  boardingTime?: string;
}

export interface Stay {
  cityId: string;
  startDate: string;
  /** Absent when the booking has no flight out of the city. */
  endDate?: string;
}

export interface FlightBooking {
  /** At least one, in itinerary order. */
  segments: FlightSegment[];
  confirmation?: string;
  /** One per destination. Empty when the text has no travel date. */
  stays: Stay[];
  /** The only stay. Absent for a multi-city booking. */
  trip?: Stay;
}

export interface HotelBooking {
  name?: string;
  address?: string;
  lat?: number;
  lng?: number;
  checkInDate?: string;
  checkInTime?: string;
  checkOutDate?: string;
  checkOutTime?: string;
  confirmation?: string;
}

export interface Visa {
  /** ISO 3166-1 alpha-2 code of the issuer. */
  country?: string;
  validFrom?: string;
  validTo?: string;
  number?: string;
}

export interface Reservation {
  venue?: string;
  date?: string;
  time?: string;
  confirmation?: string;
}

export interface RecognizedLine {
  text: string;
  frame: { left: number; top: number; width: number; height: number };
}

export interface Airport {
  code: string;
  name: string;
  cityId: string;
  timezone: string;
}
