import { splitNameWords } from '../localities/nameWords.js';

const MIN_NAME_QUERY_LENGTH = 2;

export const GARAGE_NEARBY_RADIUS_KM = 25;
export const RIDER_RADIUS_OPTIONS_KM = [10, 25, 50, 100, 200, 300];

/** A null `radiusKm` covers all of Spain. `availabilityKey` is a day and slot: `5_morning`. */
export const EMPTY_RIDER_FILTERS = {
  nameWords: [],
  motorcycleType: null,
  availabilityKey: null,
  radiusKm: null,
};

/** Returns the words to search for, or none while `text` has fewer than two letters or digits. */
export function getNameQueryWords(text) {
  const words = splitNameWords(text);
  return words.join('').length < MIN_NAME_QUERY_LENGTH ? [] : [...new Set(words)].sort();
}

export function hasRiderFilters({ nameWords, motorcycleType, availabilityKey, radiusKm }) {
  return (
    nameWords.length > 0 || motorcycleType !== null || availabilityKey !== null || radiusKm !== null
  );
}

/** Returns whether each of `nameWords` begins a word of `displayName`. */
export function matchesNameWords(displayName, nameWords) {
  const words = splitNameWords(displayName);
  return nameWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Applies on the device what a search query applies on the server. `rider` has `distanceKm`. */
export function matchesRiderFilters(rider, filters) {
  const { nameWords, motorcycleType, availabilityKey, radiusKm } = filters;
  return (
    matchesNameWords(rider.displayName, nameWords) &&
    (motorcycleType === null || rider.motorcycleTypes?.[motorcycleType] === true) &&
    (availabilityKey === null || rider.availabilitySlots?.[availabilityKey] === true) &&
    (radiusKm === null || (rider.distanceKm !== null && rider.distanceKm <= radiusKm))
  );
}

/** Returns the next distance option above `radiusKm`, or null (all of Spain) after the last. */
export function getWiderRadiusKm(radiusKm) {
  return RIDER_RADIUS_OPTIONS_KM.find((optionKm) => optionKm > radiusKm) ?? null;
}
