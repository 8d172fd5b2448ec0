export const convertToCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const convertToPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

export function convertToNativeRegion(region) {
  return {
    ...convertToCoordinate(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

export function convertToRegion(nativeRegion) {
  const { latitudeDelta, longitudeDelta } = nativeRegion;
  return { ...convertToPoint(nativeRegion), latDelta: latitudeDelta, lngDelta: longitudeDelta };
}
