import { Linking, Platform, Share } from 'react-native';
import { system } from './system.js';

test("opens driving directions in the platform's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await system.openDirections({ lat: 36.7, lng: -4.4 });

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=36.7,-4.4&dirflg=d',
      android: 'https://www.google.com/maps/dir/?api=1&destination=36.7,-4.4&travelmode=driving',
    }),
  );
});

test('shares text unchanged', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await system.shareText('<Ronda> & "curvas" 🏍️');

  expect(share).toHaveBeenCalledWith({ message: '<Ronda> & "curvas" 🏍️' });
});
