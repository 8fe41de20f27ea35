import { getFutureDate } from '../support/dates';
import { createCircle, createFriend, createMember, createTrip, type Member } from '../support/members';

const LONG_TITLE = 'The long-awaited, twice-postponed grand reunion of everyone from the third floor';
const UNUSUAL_NAMES = [
  '山田 太郎',
  'Александра Константинопольская',
  'محمد عبد الرحمن',
  'Wolfeschlegelsteinhausenbergerdorff Maximilian III',
  'प्रिया शर्मा',
  "Siobhán O'Brien",
];
const COMMON_NAMES = ['Ana', 'Ben', 'Chloe', 'Dev', 'Elin', 'Femi', 'Gus', 'Hana', 'Ivo'];
const SURNAMES = ['Adams', 'Bianchi', 'Costa', 'Dubois', 'Eze', 'Fischer'];
const CITY_IDS = ['LIS', 'ROM', 'NYC', 'TYO', 'BER', 'LON', 'AMS', 'BRU', 'SYD', 'CPT', 'MEX', 'BCN', 'MAD'];

function createSampleTrip(
  owner: Member,
  title: string,
  cityId: string,
  startOffset: number,
  dayCount: number,
) {
  return createTrip(owner, {
    title,
    cityId,
    startDate: getFutureDate(startOffset),
    endDate: getFutureDate(startOffset + dayCount - 1),
  });
}

/** Five friends, three circles, one overlap, one visit and two nearby trips. */
export async function createOrdinaryGroup() {
  const member = await createMember('Maya Lindqvist');
  const ana = await createFriend(member, 'Ana Duarte', 'LIS');
  const leo = await createFriend(member, 'Leo Martin', 'PAR');
  const priya = await createFriend(member, 'Priya Nair', 'MAN');
  const tom = await createFriend(member, 'Tom Okafor', 'LON');
  const jonas = await createFriend(member, 'Jonas Weber');
  await createCircle(member, 'Uni', [ana, tom, priya]);
  await createCircle(member, 'Family', [leo, jonas]);
  await createCircle(member, 'Climbing', [priya, tom]);
  const trip = await createSampleTrip(member, 'Spring in Paris', 'PAR', 8, 4);
  const laterTrip = await createSampleTrip(member, 'Lisbon', 'LIS', 37, 4);
  const friendTrip = await createSampleTrip(ana, 'Design week', 'PAR', 4, 6);
  await createSampleTrip(tom, 'Roman holiday', 'ROM', 13, 7);
  await createSampleTrip(tom, 'Surf week', 'LIS', 31, 6);
  await createSampleTrip(priya, 'Bikes and bakeries', 'CPH', -2, 6);
  await createSampleTrip(priya, 'Web summit', 'LIS', 42, 3);
  await createSampleTrip(leo, 'Long weekend', 'LON', 24, 3);
  await createSampleTrip(jonas, 'Island hopping', 'ATH', 27, 7);
  return { member, friend: ana, trip, laterTrip, friendTrip };
}

/** Sixty friends, non-Latin names, an 80-character title, twelve trips in one city and a 365-day trip. */
export async function createExtremeGroup() {
  const member = await createMember('Maximiliane Featherstonehaugh-Cholmondeley');
  const names = [
    ...UNUSUAL_NAMES,
    ...COMMON_NAMES.flatMap((name) => SURNAMES.map((surname) => `${name} ${surname}`)),
  ];
  const trip = await createSampleTrip(member, LONG_TITLE, 'PAR', 3, 12);
  const laterTrip = await createSampleTrip(member, 'A year away', 'SGN', 40, 365);
  const friends = [];
  const friendTrips = [];
  for (const [index, name] of names.entries()) {
    const friend = await createFriend(member, name, index % 9 === 0 ? 'PAR' : 'BER');
    const cityId = index < 11 ? 'PAR' : CITY_IDS[index % CITY_IDS.length]!;
    friends.push(friend);
    friendTrips.push(
      await createSampleTrip(
        friend,
        index % 3 === 0 ? LONG_TITLE : '旅行 🎉',
        cityId,
        index % 30,
        3 + (index % 8),
      ),
    );
  }
  await createCircle(member, 'Everyone from the old Neukölln flatshare', friends.slice(0, 50));
  return { member, friend: friends[3]!, trip, laterTrip, friendTrip: friendTrips[3]! };
}
