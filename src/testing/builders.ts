import { randomUUID } from 'node:crypto';

import {
  type City,
  type Friend,
  type Overlap,
  type OwnTrip,
  type Profile,
  type SharedTrip,
} from '../api/types';
import { addDays, getToday } from '../utils/dates';

export const PARIS: City = {
  id: 'PAR',
  name: 'Paris',
  region: 'Île-de-France',
  countryCode: 'FR',
  countryName: 'France',
  lat: 48.85,
  lng: 2.35,
  timezone: 'Europe/Paris',
};
export const LISBON: City = {
  id: 'LIS',
  name: 'Lisbon',
  region: 'Lisbon',
  countryCode: 'PT',
  countryName: 'Portugal',
  lat: 38.72,
  lng: -9.13,
  timezone: 'Europe/Lisbon',
};
export const LONDON: City = {
  id: 'LON',
  name: 'London',
  region: 'England',
  countryCode: 'GB',
  countryName: 'United Kingdom',
  lat: 51.51,
  lng: -0.13,
  timezone: 'Europe/London',
};

export const USER_ID = 'user-maya';

export function getFutureDate(dayOffset: number) {
  return addDays(getToday(), dayOffset);
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya Lindqvist',
    homeCityId: LONDON.id,
    homeCity: LONDON,
    phoneNumber: null,
    units: 'metric',
    isDiscoverable: true,
    notifyOverlaps: true,
    notifyVisits: true,
    notifyFriendships: true,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildFriend(overrides: Partial<Friend> = {}): Friend {
  return {
    id: 'user-ana',
    displayName: 'Ana Duarte',
    homeCity: LISBON,
    areMyTripsHidden: false,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildFriendTrip(overrides: Partial<SharedTrip> = {}): SharedTrip {
  const city = overrides.city ?? PARIS;
  return {
    id: randomUUID(),
    ownerId: 'user-ana',
    ownerName: 'Ana Duarte',
    title: 'Design week',
    cityId: city.id,
    city,
    startDate: getFutureDate(8),
    endDate: getFutureDate(11),
    ...overrides,
  };
}

export function buildOwnTrip(overrides: Partial<OwnTrip> = {}): OwnTrip {
  return {
    notes: null,
    visibility: 'everyone',
    circleId: null,
    source: 'manual',
    calendarEventId: null,
    createdAt: '2027-01-01T00:00:00Z',
    updatedAt: '2027-01-01T00:00:00Z',
    ...buildFriendTrip({
      ownerId: USER_ID,
      ownerName: 'Maya Lindqvist',
      title: 'Spring in Paris',
      ...overrides,
    }),
  };
}

/** Builds an overlap on all dates of `ownTrip`, unless `overrides` narrows them. */
export function buildOverlap(
  ownTrip: OwnTrip,
  friendTrip: SharedTrip,
  overrides: Partial<Overlap> = {},
): Overlap {
  return {
    tripId: ownTrip.id,
    friendTrip,
    cityId: ownTrip.cityId,
    fromDate: ownTrip.startDate,
    toDate: ownTrip.endDate,
    ...overrides,
  };
}
