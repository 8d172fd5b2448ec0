import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildParticipation,
  buildProfile,
  buildRide,
  renderScreen,
} from '../../../test/support/screen/index.js';
import { buildStartedRide } from '../../../test/support/screen/rideDay.js';
import { LiveBanner } from './LiveBanner.js';

const ride = buildStartedRide();
const participation = buildParticipation(ride, buildProfile());

const renderBanner = (props) =>
  renderScreen(() => <LiveBanner ride={ride} participation={participation} {...props} />);

test('says that the ride has started and that I have not checked in', async () => {
  await renderBanner();
  expect(screen.getByText('The ride has started')).toBeOnTheScreen();
  expect(screen.getByText(/You haven't checked in yet/)).toBeOnTheScreen();
});

test('says that my check-in counted', async () => {
  await renderBanner({ participation: { ...participation, checkedInAt: Date.now() } });
  expect(screen.getByText(/You're checked in/)).toBeOnTheScreen();
});

test.each([
  ['before the start', { ride: buildRide() }],
  ['for a rider who has not joined', { participation: null }],
])('is absent %s', async (_, props) => {
  await renderBanner(props);
  expect(screen.queryByText('The ride has started')).toBeNull();
});

test('outside Ride detail, one tap opens Check-in', async () => {
  const { onNavigate } = await renderBanner({ onPress: jest.fn() });
  fireEvent.press(screen.getByRole('button', { name: 'Check in' }));
  expect(onNavigate).toHaveBeenCalledWith('CheckIn', { rideId: ride.id });
});
