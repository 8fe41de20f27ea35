interface Coordinates {
  lat: number;
  lng: number;
}

const DECIMAL_PAIR =
  /(?<![\d.])(-?\d{1,2}\.\d{4,15})(?:[,;] ?| |[,;\s]{1,3}(?:lng|lon[a-z]{0,6})[.:\s]{1,3})(-?\d{1,3}\.\d{4,15})/i;
const ANGLE = String.raw`(\d{1,3}(?:\.\d{1,15})?) ?°(?: ?(\d\d?(?:\.\d{1,6})?)['′]?)?(?: ?(\d\d?(?:\.\d{1,6})?)["″])?`;
const HEMISPHERE_FIRST_PAIR = new RegExp(`[NS] ?${ANGLE},? [EW] ?${ANGLE}`);
const HEMISPHERE_LAST_PAIR = new RegExp(`${ANGLE} ?[NS],? ${ANGLE} ?[EW]`);

function readDegrees([degrees = '0', minutes = '0', seconds = '0']: string[], isNegative: boolean): number {
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return Number((isNegative ? -angle : angle).toFixed(6));
}

function readCoordinates(text: string): Coordinates | undefined {
  const angles = HEMISPHERE_FIRST_PAIR.exec(text) ?? HEMISPHERE_LAST_PAIR.exec(text);
  if (angles) {
    return {
      lat: readDegrees(angles.slice(1, 4), angles[0].includes('S')),
      lng: readDegrees(angles.slice(4, 7), angles[0].includes('W')),
    };
  }
  const decimals = DECIMAL_PAIR.exec(text);
  return decimals ? { lat: Number(decimals[1]), lng: Number(decimals[2]) } : undefined;
}

/** Finds `38.7101, -9.1334`, `N 038° 42.606, W 09° 8.004` or `38°42'36"N 9°08'00"W`. */
export function findCoordinates(text: string): Coordinates | undefined {
  const coordinates = readCoordinates(text);
  return coordinates && Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180
    ? coordinates
    : undefined;
}
