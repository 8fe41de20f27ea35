// Arranges test data through the real API. Every test creates its own members, so tests run in parallel.

import { randomUUID } from 'node:crypto';

import createClient from 'openapi-fetch';

import { API_URL } from './addresses';
import { getFutureDate } from './dates';
import { type paths } from '../../src/api/schema';
import { type Schemas } from '../../src/api/types';

export type Member = Awaited<ReturnType<typeof createMember>>;

async function requireSuccess(response: Response) {
  if (!response.ok)
    throw new Error(`${response.url} returned status ${response.status}: ${await response.text()}`);
  return response;
}

async function requestDevRoute(path: string, body?: object) {
  const init = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await requireSuccess(await fetch(`${API_URL}/dev${path}`, init))).json();
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function createToken(userId: string): Promise<string> {
  return (await requestDevRoute(`/accounts/${userId}/sessions`, {})).token;
}

export async function createMember(displayName: string, homeCityId: string | null = 'LON') {
  const email = createEmailAddress();
  const { id }: { id: string } = await requestDevRoute('/accounts', { email, displayName, homeCityId });
  const token = await createToken(id);
  const api = createClient<paths>({ baseUrl: API_URL, headers: { Authorization: `Bearer ${token}` } });
  api.use({ onResponse: ({ response }) => requireSuccess(response) });
  return { id, email, displayName, token, api };
}

export async function createInvite(inviter: Member) {
  return (await inviter.api.POST('/invites')).data!;
}

export async function createFriendship(member: Member, friend: Member) {
  await requestDevRoute(`/accounts/${friend.id}/friends/${member.id}`, {});
}

export async function createFriend(member: Member, displayName: string, homeCityId: string | null = 'BER') {
  const friend = await createMember(displayName, homeCityId);
  await createFriendship(member, friend);
  return friend;
}

export async function createCircle(owner: Member, name: string, members: Member[]) {
  return (await owner.api.POST('/circles', { body: { name, memberIds: members.map(({ id }) => id) } })).data!;
}

export async function createTrip(owner: Member, fields: Partial<Schemas['TripCreate']> = {}) {
  const defaults = {
    title: 'Spring in Paris',
    cityId: 'PAR',
    startDate: getFutureDate(8),
    endDate: getFutureDate(11),
  };
  return (
    await owner.api.POST('/trips', {
      body: { id: randomUUID(), visibility: 'everyone', ...defaults, ...fields },
    })
  ).data!;
}

export async function updateTrip(owner: Member, tripId: string, changes: Schemas['TripUpdate']) {
  await owner.api.PATCH('/trips/{trip_id}', { params: { path: { trip_id: tripId } }, body: changes });
}

export async function listOwnTrips(owner: Member) {
  return (await owner.api.GET('/trips')).data!;
}

export function listPushes(
  userId: string,
): Promise<{ title: string; body: string; data: Record<string, string> }[]> {
  return requestDevRoute(`/pushes?userId=${userId}`);
}

export function listEmails(address: string): Promise<{ subject: string; text: string }[]> {
  return requestDevRoute(`/emails?to=${encodeURIComponent(address)}`);
}
