import fc from 'fast-check';

import { buildCity, buildGroup, FRAME, REIMS, SYDNEY } from './mapFixtures';
import { LISBON, PARIS } from '../../../testing/builders';
import { getWrappedDelta } from '../../../utils/mapViewport';
import { getWorldSize } from '../../../utils/mercator';
import { CITY_ZOOM, fitCamera } from '../camera';
import { layOutPins, listPinGroups, type Pin } from '../pinLayout';

it('keeps the labels of five European cities', () => {
  const cities = [
    PARIS,
    LISBON,
    buildCity('Copenhagen', 55.68, 12.57),
    buildCity('Rome', 41.89, 12.48),
    buildCity('Athens', 37.98, 23.73),
  ];
  const groups = cities.map(buildGroup);

  const pins = layOutPins(groups, fitCamera(groups, FRAME, CITY_ZOOM)!, FRAME);

  expect(pins.map(({ props }) => props.label)).toEqual(cities.map(({ name }) => name));
});

it('names a cluster after its first group', () => {
  const pins = layOutPins([REIMS, PARIS].map(buildGroup), { ...PARIS, zoom: 3 }, FRAME);

  expect(pins).toMatchObject([{ props: { label: 'Reims' }, clusteredGroups: [{ city: PARIS }] }]);
});

it('leaves out a city far outside the view', () => {
  const pins = layOutPins([PARIS, SYDNEY].map(buildGroup), { ...PARIS, zoom: 4 }, FRAME);

  expect(pins).toMatchObject([{ group: { city: PARIS }, clusteredGroups: [] }]);
});

describe('with random cities around the antimeridian', () => {
  const samples = fc.sample(
    fc.record({
      offsets: fc.array(fc.tuple(fc.integer({ min: -25, max: 25 }), fc.integer({ min: -25, max: 25 })), {
        minLength: 30,
      }),
      zoom: fc.integer({ min: 20, max: 40 }).map((tenths) => tenths / 10),
    }),
    { seed: 1, numRuns: 40 },
  );
  const layouts = samples.map(({ offsets, zoom }) => {
    const groups = offsets.map(([lat, offset], index) =>
      buildGroup(buildCity(`City ${index}`, lat, offset > 0 ? offset - 180 : offset + 180)),
    );
    return { groups, zoom, pins: layOutPins(groups, { lat: 0, lng: 180, zoom }, FRAME) };
  });

  function hasIntersection({ box: first }: Pin, { box: second }: Pin, zoom: number) {
    const distanceX = Math.abs(getWrappedDelta(first.x, second.x)) * getWorldSize(zoom);
    const distanceY = Math.abs(first.y - second.y) * getWorldSize(zoom);
    return 2 * distanceX < first.width + second.width && 2 * distanceY < first.height + second.height;
  }

  it('covers no pin with another', () => {
    for (const { pins, zoom } of layouts) {
      expect(
        pins.filter((pin) => pins.some((other) => other !== pin && hasIntersection(pin, other, zoom))),
      ).toEqual([]);
    }
  });

  it('puts every city in exactly one pin', () => {
    for (const { groups, pins } of layouts) {
      const cityIds = pins.flatMap(listPinGroups).map(({ city }) => city.id);
      expect(cityIds.sort()).toEqual(groups.map(({ city }) => city.id).sort());
    }
  });
});
