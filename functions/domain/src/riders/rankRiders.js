import { getRiderDistanceKm } from './riderDistance.js';
import { matchesRiderFilters } from './riderFilters.js';

function compareByDistance(first, second) {
  const getSortKey = ({ distanceKm }) => distanceKm ?? Number.MAX_VALUE;
  return (
    getSortKey(first) - getSortKey(second) || first.displayName.localeCompare(second.displayName)
  );
}

function compareBySharedRides(first, second) {
  return second.sharedRideCount - first.sharedRideCount || compareByDistance(first, second);
}

function withDistanceFrom(point, riders) {
  return riders.map((rider) => ({ ...rider, distanceKm: getRiderDistanceKm(point, rider) }));
}

/**
 * Returns the `known` and `others` sections of the rider list, each rider once and with
 * `distanceKm` from `origin`.
 *
 * `coRiders` are profiles with `sharedRideCount`: those matching `filters` are ordered by shared
 * rides, then by distance from `homePoint`. `foundRiders` are the results of the search query.
 */
export function rankRiders({ coRiders, foundRiders, filters, origin, homePoint, excludedIds }) {
  const sortedCoRiders = withDistanceFrom(homePoint, coRiders).sort(compareBySharedRides);
  const known = withDistanceFrom(origin, sortedCoRiders).filter(
    (rider) => !excludedIds.has(rider.id) && matchesRiderFilters(rider, filters),
  );

  const knownIds = new Set(known.map(({ id }) => id));
  const ridersById = new Map(foundRiders.map((rider) => [rider.id, rider]));
  const others = withDistanceFrom(origin, [...ridersById.values()])
    .filter(({ id }) => !excludedIds.has(id) && !knownIds.has(id))
    .sort(compareByDistance);
  return { known, others };
}
