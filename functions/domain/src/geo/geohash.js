import { BASE32, BITS_PER_CHAR, geohashForLocation } from 'geofire-common';

export const MIN_CELL_PRECISION = 3;
export const MAX_CELL_PRECISION = 5;

/** Returns the indexed fields of a point: its geohash cell at each searchable precision. */
export function getGeohashFields({ lat, lng }) {
  const geohash5 = geohashForLocation([lat, lng], MAX_CELL_PRECISION);
  return { geohash3: geohash5.slice(0, 3), geohash4: geohash5.slice(0, 4), geohash5 };
}

/** Returns the 32 cells of the next precision inside `cell`. The empty string is the whole globe. */
export function getChildCells(cell) {
  return Array.from(BASE32, (character) => cell + character);
}

/** Returns the `{ lat: [min, max], lng: [min, max] }` ranges of a geohash cell. */
export function getCellBounds(cell) {
  const bounds = { lat: [-90, 90], lng: [-180, 180] };
  let range = bounds.lng;
  for (const character of cell) {
    const bits = BASE32.indexOf(character);
    // Each bit halves one range, alternating between longitude and latitude.
    for (let bitIndex = BITS_PER_CHAR - 1; bitIndex >= 0; bitIndex -= 1) {
      const isUpperHalf = (bits >> bitIndex) & 1;
      range[isUpperHalf ? 0 : 1] = (range[0] + range[1]) / 2;
      range = range === bounds.lng ? bounds.lat : bounds.lng;
    }
  }
  return bounds;
}

export function getCellCenter(cell) {
  const { lat, lng } = getCellBounds(cell);
  return { lat: (lat[0] + lat[1]) / 2, lng: (lng[0] + lng[1]) / 2 };
}

/** Returns the centre of the 5-character cell (about 4 × 5 km) that contains `point`. */
export function getApproximatePoint(point) {
  return getCellCenter(getGeohashFields(point).geohash5);
}
