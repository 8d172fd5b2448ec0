import { fetchRiderPage } from './nearby/riderSearch.js';
import { fetchNearestRide, fetchRidePage } from './nearby/rideSearch.js';

/** Searches by distance. Cursors are plain JSON; the first page takes a null `cursor`. */
export function createNearbyApi(client) {
  return {
    fetchRidePage: (criteria) => fetchRidePage(client, criteria),
    fetchNearestRide: (criteria) => fetchNearestRide(client, criteria),
    fetchRiderPage: (criteria) => fetchRiderPage(client, criteria),
  };
}
