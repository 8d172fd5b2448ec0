import Supercluster from 'supercluster';

const TILE_SIZE = 256;
/** Wider than a date pin, so that no two pins overlap. */
const CLUSTER_RADIUS = 72;
/** Rides that are still clustered at this zoom start within about 250 m of each other. */
const MAX_ZOOM = 15;
/** Markers just outside the region stay mounted, so a short pan reveals no empty edge. */
const REGION_EXTENT_FACTOR = 0.75;

export function createClusterIndex(rides) {
  const features = rides.map((ride) => ({
    type: 'Feature',
    properties: { ride },
    geometry: { type: 'Point', coordinates: [ride.startLng, ride.startLat] },
  }));
  const options = { extent: TILE_SIZE, radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM };
  return new Supercluster(options).load(features);
}

function getZoom(region, mapWidth) {
  const zoom = Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngDelta)));
  return Math.min(zoom, MAX_ZOOM);
}

/**
 * Returns what a map of `mapWidth` points shows in `region`: `{ point, ride }` for a single ride
 * and `{ point, clusterId, rideCount }` for several.
 */
export function getVisibleClusters(index, region, mapWidth) {
  const latExtent = region.latDelta * REGION_EXTENT_FACTOR;
  const lngExtent = region.lngDelta * REGION_EXTENT_FACTOR;
  const bounds = [
    region.lng - lngExtent,
    region.lat - latExtent,
    region.lng + lngExtent,
    region.lat + latExtent,
  ];
  return index.getClusters(bounds, getZoom(region, mapWidth)).map(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates;
    const point = { lat, lng };
    return properties.cluster
      ? { point, clusterId: properties.cluster_id, rideCount: properties.point_count }
      : { point, ride: properties.ride };
  });
}

export function getClusterRides(index, clusterId) {
  return index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.ride);
}

/** Returns whether no zoom level separates the rides of a cluster. */
export function isClusterCoincident(index, clusterId) {
  return index.getClusterExpansionZoom(clusterId) > MAX_ZOOM;
}
