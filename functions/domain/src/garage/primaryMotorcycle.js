function compareByAge(first, second) {
  return first.createdAt - second.createdAt;
}

/** Returns `motorcycles` in display order: the primary one first, then oldest to newest. */
export function sortGarage(motorcycles, primaryMotorcycleId) {
  const isPrimary = (motorcycle) => motorcycle.id === primaryMotorcycleId;
  const others = motorcycles.filter((motorcycle) => !isPrimary(motorcycle)).sort(compareByAge);
  return [...motorcycles.filter(isPrimary), ...others];
}

/** Returns the motorcycle with `primaryMotorcycleId`, else the oldest, else null. */
export function findPrimaryMotorcycle(motorcycles, primaryMotorcycleId) {
  return sortGarage(motorcycles, primaryMotorcycleId)[0] ?? null;
}
