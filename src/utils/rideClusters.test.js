import { buildRide, getPointNorthOf, SEVILLA } from '../../test/support/records.js';
import { getRegionForRadius } from './mapRegion.js';
import {
  createClusterIndex,
  getClusterRides,
  getVisibleClusters,
  isClusterCoincident,
} from './rideClusters.js';

const MAP_WIDTH = 390;

function clusterRides({ distancesKm, radiusKm }) {
  const rides = distancesKm.map((distanceKm, rideIndex) =>
    buildRide({ id: `ride-${rideIndex}`, start: getPointNorthOf(SEVILLA, distanceKm) }),
  );
  const index = createClusterIndex(rides);
  const region = getRegionForRadius(SEVILLA, radiusKm);
  return { rides, index, clusters: getVisibleClusters(index, region, MAP_WIDTH) };
}

test('merges rides whose pins would overlap', () => {
  const { clusters } = clusterRides({ distancesKm: [0, 3], radiusKm: 50 });

  expect(clusters).toEqual([expect.objectContaining({ rideCount: 2 })]);
});

test('separates the same rides when zoomed in', () => {
  const { clusters } = clusterRides({ distancesKm: [0, 3], radiusKm: 4 });

  expect(clusters.map(({ ride }) => ride.id).sort()).toEqual(['ride-0', 'ride-1']);
});

test('omits rides far outside the region', () => {
  const { clusters } = clusterRides({ distancesKm: [200], radiusKm: 10 });

  expect(clusters).toEqual([]);
});

test('keeps rides with one start point clustered at any zoom', () => {
  const { clusters, index, rides } = clusterRides({ distancesKm: [0, 0, 0], radiusKm: 0.01 });

  expect(getClusterRides(index, clusters[0].clusterId)).toEqual(expect.arrayContaining(rides));
});

test.each([
  [[0, 0, 0.05], true],
  [[0, 0, 3], false],
])('isClusterCoincident for distances %j km is %s', (distancesKm, expected) => {
  const { clusters, index } = clusterRides({ distancesKm, radiusKm: 50 });

  expect(isClusterCoincident(index, clusters[0].clusterId)).toBe(expected);
});
