import { screen } from '@testing-library/react-native';
import { buildRide, pressButton, renderScreen } from '../../../test/support/screen/index.js';
import { Button } from '../../components/common/Button.js';
import { useRemoveParticipant } from './useRemoveParticipant.js';
import { useRideMenuItems } from './useRideMenuItems.js';
import { useShareRide } from './useShareRide.js';

const MY_RIDE = buildRide({ organiserId: 'lucia', participantCount: 4 });

function MenuScreen({ route }) {
  return useRideMenuItems(route.params.ride).map(({ label, onPress }) => (
    <Button key={label} label={label} onPress={onPress} />
  ));
}

function RemoveScreen() {
  const removeParticipant = useRemoveParticipant(MY_RIDE);
  return (
    <Button
      label="Dani"
      onPress={() => removeParticipant({ profileId: 'dani', displayName: 'Dani' })}
    />
  );
}

function ShareScreen({ route }) {
  const shareRide = useShareRide();
  return <Button label="Share" onPress={() => shareRide(route.params.ride)} />;
}

const renderMenu = (ride) => renderScreen(MenuScreen, { params: { ride } });

test.each([
  ['the organiser', MY_RIDE, ['Edit ride', 'Repeat ride', 'Cancel ride']],
  ['the organiser of a finished ride', { ...MY_RIDE, status: 'finished' }, ['Repeat ride']],
  ['the organiser of an unsent ride', { ...MY_RIDE, isPending: true }, []],
  ['the guide', buildRide({ guideId: 'lucia' }), ['Step down as guide']],
  ['another rider', buildRide(), []],
])('offers %s their actions', async (_, ride, expectedLabels) => {
  await renderMenu(ride);

  const labels = screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(expectedLabels);
});

test('says how many riders a cancellation notifies', async () => {
  await renderMenu(MY_RIDE);
  await pressButton('Cancel ride');

  expect(screen.getByText(/the 3 riders who joined/)).toBeOnTheScreen();
});

test('cancels nothing when the ride is kept', async () => {
  const { api } = await renderMenu(MY_RIDE);
  await pressButton('Cancel ride');
  await pressButton('Keep ride');

  expect(api.organiser.cancelRide).not.toHaveBeenCalled();
});

test('steps down as guide after a confirmation', async () => {
  const ride = buildRide({ guideId: 'lucia' });
  const { api } = await renderMenu(ride);
  await pressButton('Step down as guide');
  await pressButton('Step down');

  expect(api.organiser.resignGuideRole).toHaveBeenCalledWith({ rideId: ride.id });
});

test('removes a participant after a confirmation', async () => {
  const { api } = await renderScreen(RemoveScreen);
  await pressButton('Dani');
  await pressButton('Remove');

  expect(api.organiser.removeParticipant).toHaveBeenCalledWith({
    rideId: MY_RIDE.id,
    profileId: 'dani',
  });
});

test('shares a summary whose title stays text', async () => {
  const title = `<script>"Ronda's" {{distance}}</script> 🏍️`;
  const ride = buildRide({ title, startsAt: Date.parse('2027-03-14T08:00Z') });
  const { services } = await renderScreen(ShareScreen, { params: { ride } });
  await pressButton('Share');

  expect(services.system.sharedMessages[0].split('\n')).toEqual([
    title,
    expect.stringMatching(/^Sunday 14 March · 09:00/),
    'From Sevilla · 120 km',
    'https://rafaga.example/ride/sierra-norte',
  ]);
});
