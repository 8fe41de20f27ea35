import { findAirportCity, type FlightBooking } from '../bookings';
import { type TripDraft } from './components/DraftReview';

/** Returns one draft per stay, or a single draft with what little is known when there is no stay. */
export function createBookingDrafts(booking: FlightBooking | null): TripDraft[] {
  if (!booking) return [{ source: 'manual' }];
  if (booking.stays.length === 0) {
    // Without dates a connection looks like a stay, so only a direct flight gives the destination.
    const [segment, ...laterSegments] = booking.segments;
    const city = segment && laterSegments.length === 0 ? findAirportCity(segment.arrCityId) : undefined;
    return [{ source: 'screenshot', city }];
  }
  return booking.stays.map(({ cityId, startDate, endDate = startDate }) => ({
    source: 'screenshot',
    city: findAirportCity(cityId),
    startDate,
    endDate,
  }));
}
