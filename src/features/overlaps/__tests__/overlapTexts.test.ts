import { buildFriendTrip } from '../../../testing/builders';
import { formatNearbyTitle } from '../overlapTexts';

it.each([
  [{ kind: 'leaves_before', dayGap: 1 }, 'metric', 'Ana leaves the day before you arrive'],
  [{ kind: 'arrives_after', dayGap: 2 }, 'metric', 'Ana arrives 2 days after you leave'],
  [{ kind: 'nearby_city', distanceKm: 23 }, 'metric', 'Ana is in Paris, 23 km away'],
  [{ kind: 'nearby_city', distanceKm: 23 }, 'imperial', 'Ana is in Paris, 14 mi away'],
])('formats the nearby trip %j in %s units', (nearby, units, expectedText) => {
  expect(formatNearbyTitle({ trip: buildFriendTrip(), ...nearby }, units)).toBe(expectedText);
});
