import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  buildParticipation,
  buildProfile,
  createSubscription,
  flushUpdates,
  pressButton,
  renderScreen,
  setOffline,
} from '../../../test/support/screen/index.js';
import { buildStartedRide, createJoinedRideApi } from '../../../test/support/screen/rideDay.js';
import { Button } from '../../components/common/Button.js';
import { useCheckInCodePrefetch } from '../../hooks/ride-day/useCheckInCodePrefetch.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { CheckInCodeScreen } from './CheckInCodeScreen.js';

const CODE = 'ride:sierra-norte:s3cret';
const dani = buildProfile({ id: 'dani', displayName: 'Dani Luque' });

function renderCheckInCode(rideFields) {
  const ride = buildStartedRide(rideFields);
  const rides = createJoinedRideApi(ride, {
    participationFields: { checkedInAt: Date.now() },
    others: [buildParticipation(ride, dani)],
  });
  const api = { rides, rideDay: { fetchCheckInCode: jest.fn(async () => CODE) } };
  return renderScreen(CheckInCodeScreen, { params: { rideId: ride.id }, api });
}

test.each(['organiserId', 'guideId'])('the rider in %s sees the code', async (roleField) => {
  await renderCheckInCode({ [roleField]: 'lucia' });
  await screen.findByRole('img', { name: 'Check-in QR code' });
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(CODE);
});

test('a plain participant gets an explanation, and the secret is not requested', async () => {
  const { api } = await renderCheckInCode();
  expect(screen.getByText('No QR code to show')).toBeOnTheScreen();
  expect(api.rideDay.fetchCheckInCode).not.toHaveBeenCalled();
});

test('counts who has checked in and who is still to arrive', async () => {
  await renderCheckInCode({ organiserId: 'lucia' });
  expect(await screen.findByText(/1 of 2 checked in/)).toBeOnTheScreen();
  expect(screen.getByText('Still to arrive · 1')).toBeOnTheScreen();
});

test('the last arrival completes the list without a refresh', async () => {
  const { api } = await renderCheckInCode({ organiserId: 'lucia' });
  const arrival = buildParticipation(buildStartedRide(), dani, { checkedInAt: Date.now() });
  await act(async () => api.rides.subscribeToParticipants.emit([arrival]));
  expect(await screen.findByText('Everyone is here.')).toBeOnTheScreen();
});

test('offline, the code stays and the list is marked as possibly out of date', async () => {
  await renderCheckInCode({ organiserId: 'lucia' });
  await flushUpdates();
  await setOffline(true);
  expect(screen.getByRole('img', { name: 'Check-in QR code' })).toBeOnTheScreen();
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

test('before the start, the organiser can start from here', async () => {
  await renderCheckInCode({ organiserId: 'lucia', status: 'scheduled', startedAt: null });
  expect(await screen.findByRole('button', { name: 'Start ride' })).toBeOnTheScreen();
});

test('a guide who has neither joined nor opened the ride can show the code offline', async () => {
  const ride = buildStartedRide({ guideId: 'lucia' });
  function PrefetchingScreen({ navigation }) {
    useCheckInCodePrefetch();
    const openCode = () => navigation.navigate('CheckInCode', { rideId: ride.id });
    return <Button label="Show QR" onPress={openCode} />;
  }
  const rideDay = {
    subscribeToGuidedRides: createSubscription([ride]),
    fetchCheckInCode: jest.fn(async () => CODE),
  };
  const routes = { CheckInCode: CheckInCodeScreen };
  await renderScreen(PrefetchingScreen, { api: { rideDay }, routes });
  await setOffline(true);
  rideDay.fetchCheckInCode.mockRejectedValue(new ApiError('network'));

  await pressButton('Show QR');

  expect(await screen.findByRole('img', { name: 'Check-in QR code' })).toBeOnTheScreen();
});
