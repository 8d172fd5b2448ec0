import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import { createFakeCamera } from '../../../dev/fakes/createFakeCamera.js';
import { createFakeLocalNotifications } from '../../../dev/fakes/createFakeLocalNotifications.js';
import { createFakeLocation } from '../../../dev/fakes/createFakeLocation.js';
import { createFakePushService } from '../../../dev/fakes/createFakePushService.js';
import { createFakeSystem } from '../../../dev/fakes/createFakeSystem.js';

const CONFIG = {
  webBaseUrl: 'https://rafaga.example',
  version: '1.0.0',
  operatorName: 'Ráfaga',
  operatorEmail: 'operator@example.com',
};

// The views keep their props, so a test calls `fireEvent(view, 'scan', text)` and the like.
const QrScanner = (props) => <View testID="qr-scanner" {...props} />;
const DateTimePicker = (props) => <View testID="date-time-picker" {...props} />;

function MapView({ ref, markers = [], ...props }) {
  useImperativeHandle(ref, () => ({ moveToRegion: (region) => props.onRegionChange?.(region) }));
  return (
    <View testID="map" {...props}>
      {markers.map(({ key, label, element, onPress }) => (
        <Pressable key={key} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {element}
        </Pressable>
      ))}
    </View>
  );
}

export function createFakeServices({ api, location, camera }) {
  return {
    api,
    config: CONFIG,
    location: createFakeLocation(location),
    camera: createFakeCamera(camera),
    system: createFakeSystem(),
    pushService: createFakePushService(),
    localNotifications: createFakeLocalNotifications(),
    crashReporter: { recordError: jest.fn() },
    MapView,
    QrScanner,
    DateTimePicker,
  };
}
