import type { LocationToken } from './locations';
import { getDistanceKm, type IndexedAirport } from '../airports/airports';

export interface Route {
  from: LocationToken;
  to: LocationToken;
  weight: number;
}

export interface Endpoint {
  /** The busiest airport that fits the text. */
  airport: IndexedAirport;
  /** False when another airport of the city fits about as well. */
  isAirportCertain: boolean;
}

/** Flights shorter than this are no more likely than one of this length. */
const SHORT_HAUL_KM = 1000;
/** Keeps the very busiest airports from outweighing any distance. */
const RANK_OFFSET = 20;
/** A confirmation names an airport that ranks this far below the city's main one. */
const SECONDARY_AIRPORT = { minRank: 250, minRankRatio: 5 };

export function isSameCity(first: LocationToken, second: LocationToken): boolean {
  return first.airports.some(({ cityId }) => second.airports.some((airport) => airport.cityId === cityId));
}

function weighRoute(first: LocationToken, second: LocationToken, skippedCount: number): number {
  if (first.weight < 1 && second.weight < 1) return 0;
  const roles = [first.role, second.role];
  const isLabeled = roles.includes('origin') && roles.includes('destination');
  const isJoined = skippedCount === 0 && second.followsConnector;
  const layoutWeight =
    (isLabeled ? 3 : 1.5 * Number(isJoined) + Number(first.line === second.line)) +
    // A heading labels the ends of the whole journey, so times outweigh labels.
    3.5 * Number(first.hasTime && second.hasTime);
  return (
    first.weight +
    second.weight +
    layoutWeight -
    skippedCount -
    1.5 * Number(first.hasCode !== second.hasCode) -
    0.05 * (second.line - first.line)
  );
}

/** Returns the two consecutive locations with the most evidence of being a flight's ends. */
export function findRoute(locations: LocationToken[]): Route | undefined {
  let best: Route | undefined;
  locations.forEach((first, index) => {
    // One unrelated location may occur between the ends, such as a town in the airport's address.
    locations.slice(index + 1, index + 3).forEach((second, skippedCount) => {
      // In two rows that both read `A  B`, the end of the first and the start of the second are no route.
      const previous = locations[index - 1];
      if (previous?.line === first.line && first.line < second.line && isSameCity(previous, second)) return;
      const weight = weighRoute(first, second, skippedCount);
      if (weight <= (best?.weight ?? 0) || isSameCity(first, second)) return;
      const isReversed = first.role === 'destination' && second.role === 'origin';
      best = isReversed ? { from: second, to: first, weight } : { from: first, to: second, weight };
    });
  });
  return best;
}

/** Narrows the airports of `location` by each set of airports that other mentions identify exactly. */
function narrowAirports(location: LocationToken, identifiedSets: Set<IndexedAirport>[]): IndexedAirport[] {
  return identifiedSets.reduce((airports, identified) => {
    const matches = airports.filter((airport) => identified.has(airport));
    return matches.length > 0 ? matches : airports;
  }, location.airports);
}

function createEndpoint(airport: IndexedAirport, candidates: IndexedAirport[]): Endpoint {
  const minSecondaryRank = Math.max(
    SECONDARY_AIRPORT.minRank,
    SECONDARY_AIRPORT.minRankRatio * airport.trafficRank,
  );
  const alternatives = candidates.filter((other) => other !== airport && other.cityId === airport.cityId);
  return {
    airport,
    isAirportCertain: alternatives.every(({ trafficRank }) => trafficRank > minSecondaryRank),
  };
}

export function collectIdentifiedAirports(locations: LocationToken[]): Set<IndexedAirport> {
  return new Set(locations.flatMap(({ airports }) => (airports.length === 1 ? airports : [])));
}

/** Chooses among cities of one name by traffic and distance: from London, `Valencia` is in Spain. */
export function resolveRoute(route: Route, identifiedSets: Set<IndexedAirport>[]): [Endpoint, Endpoint] {
  const origins = narrowAirports(route.from, identifiedSets);
  const destinations = narrowAirports(route.to, identifiedSets);
  const { from, to } = origins
    .flatMap((from) =>
      destinations.map((to) => {
        const distance = Math.max(SHORT_HAUL_KM, getDistanceKm(from, to));
        return {
          from,
          to,
          cost: (from.trafficRank + RANK_OFFSET) * (to.trafficRank + RANK_OFFSET) * distance,
        };
      }),
    )
    .reduce((best, pair) => (pair.cost < best.cost ? pair : best));
  return [createEndpoint(from, origins), createEndpoint(to, destinations)];
}
