import { buildOwnTrip, buildProfile, LISBON, LONDON, PARIS } from './builders';
import { type paths } from '../api/schema';
import { type Schemas } from '../api/types';

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

interface FakeRequest {
  route: Route;
  /** Path and query parameters. */
  params: Record<string, string>;
  headers: Headers;
  body: Record<string, unknown>;
}

/** Returns the JSON body, a Response, or undefined for 204. Throwing simulates a network failure. */
type Handler = (request: FakeRequest) => unknown;

const CITIES = [PARIS, LISBON, LONDON];

function createEmptyData() {
  return {
    profile: buildProfile(),
    ownTrips: [] as Schemas['OwnTrip'][],
    friendTrips: [] as Schemas['SharedTrip'][],
    overlaps: [] as Schemas['Overlap'][],
    visits: [] as Schemas['SharedTrip'][],
    nearbyTrips: [] as Schemas['NearbyTrip'][],
    friends: [] as Schemas['Friend'][],
    friendRequests: [] as Schemas['FriendRequest'][],
    circles: [] as Schemas['Circle'][],
    invites: [] as Schemas['OwnInvite'][],
    documents: [] as Schemas['Document'][],
    notifications: [] as Schemas['Notification'][],
    weather: { forecast: [], isBeyondForecastRange: true, seasonal: null } as Schemas['Weather'],
  };
}

export function createErrorResponse(status: number, code: string) {
  return Response.json({ code, detail: code }, { status });
}

/** An in-memory store behind the server's routes. It applies none of the server's rules. */
export class FakeApi {
  readonly data: ReturnType<typeof createEmptyData>;
  isReachable = true;
  private readonly requests: FakeRequest[] = [];
  private readonly nextHandlers = new Map<Route, Handler>();
  private readonly handlers: Partial<Record<Route, Handler>> = {
    'DELETE /auth/session': () => undefined,
    'GET /me': () => this.data.profile,
    'GET /trips': () => this.data.ownTrips,
    'GET /map': () => [...this.data.ownTrips, ...this.data.friendTrips],
    'GET /overlaps': () => this.data.overlaps,
    'GET /visits': () => this.data.visits,
    'GET /friends': () => this.data.friends,
    'GET /friend-requests': () => this.data.friendRequests,
    'GET /circles': () => this.data.circles,
    'GET /invites': () => this.data.invites,
    'GET /documents': () => this.data.documents,
    'GET /notifications': () => this.data.notifications,
    'GET /weather': () => this.data.weather,
    'GET /cities': ({ params }) => CITIES.filter((city) => city.name.startsWith(params.query)),
    'GET /trips/{trip_id}/nearby': () => this.data.nearbyTrips,
    'GET /trips/{trip_id}': ({ params }) =>
      this.findTrip(params.trip_id) ?? createErrorResponse(404, 'trip_not_found'),
    'POST /trips': ({ body }) => {
      const trip = buildOwnTrip({ ...body, city: CITIES.find((city) => city.id === body.cityId) });
      this.data.ownTrips.push(trip);
      return trip;
    },
    'PATCH /trips/{trip_id}': ({ params, body }) => {
      const trip = this.findTrip(params.trip_id);
      return trip ? Object.assign(trip, body) : createErrorResponse(404, 'trip_not_found');
    },
    'DELETE /trips/{trip_id}': ({ params }) => {
      this.data.ownTrips = this.data.ownTrips.filter((trip) => trip.id !== params.trip_id);
    },
  };

  constructor(data: Partial<FakeApi['data']> = {}) {
    this.data = { ...createEmptyData(), ...data };
  }

  setHandler(route: Route, handler: Handler) {
    this.handlers[route] = handler;
  }

  /** Replaces the handler of `route` for one request. */
  setNextHandler(route: Route, handler: Handler) {
    this.nextHandlers.set(route, handler);
  }

  listRequests(route: Route) {
    return this.requests.filter((request) => request.route === route);
  }

  /** Replaces the global fetch. */
  install() {
    globalThis.fetch = (request) => this.handleRequest(request as Request);
  }

  private findTrip(tripId: string) {
    return [...this.data.ownTrips, ...this.data.friendTrips].find((trip) => trip.id === tripId);
  }

  async handleRequest(request: Request) {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    for (const [route, handler] of Object.entries(this.handlers)) {
      const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(
        `${request.method} ${url.pathname}`,
      );
      if (!match) continue;
      const params = { ...Object.fromEntries(url.searchParams), ...match.groups };
      const fakeRequest = {
        route: route as Route,
        params,
        headers: request.headers,
        body: JSON.parse((await request.text()) || '{}'),
      };
      this.requests.push(fakeRequest);
      const nextHandler = this.nextHandlers.get(fakeRequest.route) ?? handler;
      this.nextHandlers.delete(fakeRequest.route);
      const result = await nextHandler(fakeRequest);
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    }
    return createErrorResponse(501, `FakeApi has no handler for ${request.method} ${url.pathname}`);
  }
}
