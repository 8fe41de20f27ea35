import { buildCity, buildGroup, FRAME, SYDNEY } from './mapFixtures';
import { type City } from '../../../api/types';
import { LISBON, PARIS } from '../../../testing/builders';
import { getWrappedDelta } from '../../../utils/mapViewport';
import { getWorldSize, projectCoordinates } from '../../../utils/mercator';
import { CITY_ZOOM, fitCamera, isSameCamera } from '../camera';

/** Returns the cities that the fitted camera shows between the top and bottom controls. */
function listUncoveredCities(cities: City[]) {
  const camera = fitCamera(cities.map(buildGroup), FRAME, CITY_ZOOM)!;
  const center = projectCoordinates(camera);
  return cities.filter((city) => {
    const { x, y } = projectCoordinates(city);
    const left = FRAME.width / 2 + getWrappedDelta(center.x, x) * getWorldSize(camera.zoom);
    const top = FRAME.height / 2 + (y - center.y) * getWorldSize(camera.zoom);
    return left > 0 && left < FRAME.width && top > FRAME.topInset && top < FRAME.height - FRAME.bottomInset;
  });
}

describe('fitCamera', () => {
  it('stops at maxZoom for a single city', () => {
    expect(fitCamera([buildGroup(PARIS)], FRAME, CITY_ZOOM)?.zoom).toBe(CITY_ZOOM);
  });

  it('shows every city between the controls', () => {
    const cities = [PARIS, LISBON, buildCity('Tromsø', 69.65, 18.96)];

    expect(listUncoveredCities(cities)).toEqual(cities);
  });

  it('shows cities on both sides of the antimeridian', () => {
    const cities = [SYDNEY, buildCity('Apia', -13.83, -171.77)];

    expect(listUncoveredCities(cities)).toEqual(cities);
  });

  it.each([
    { cities: [SYDNEY, PARIS, LISBON], expected: [SYDNEY] },
    { cities: [PARIS, SYDNEY, LISBON], expected: [PARIS, LISBON] },
  ])('prioritizes $cities.0.name, the first city, when not all fit', ({ cities, expected }) => {
    expect(listUncoveredCities(cities)).toEqual(expected);
  });
});

describe('isSameCamera', () => {
  const camera = { lat: 0, lng: 180, zoom: 4 };

  it('accepts a rounding error across the antimeridian', () => {
    expect(isSameCamera(camera, { lat: 0.01, lng: -179.99, zoom: 4.001 })).toBe(true);
  });

  it('rejects a panned camera', () => {
    expect(isSameCamera(camera, { ...camera, lng: 175 })).toBe(false);
  });
});
