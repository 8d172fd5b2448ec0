import { Linking, Platform, Share } from 'react-native';

/** Both URLs open the platform's maps app, or the browser when that app is not installed. */
function getDirectionsUrl({ lat, lng }) {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
}

export const system = {
  openSettings: () => Linking.openSettings(),
  openDirections: (point) => Linking.openURL(getDirectionsUrl(point)),
  shareText: (message) => Share.share({ message }),
};
