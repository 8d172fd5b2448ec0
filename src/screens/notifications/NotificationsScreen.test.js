import { screen, userEvent } from '@testing-library/react-native';
import { createSubscription, renderScreen } from '../../../test/support/screen/index.js';
import { NotificationsScreen } from './NotificationsScreen.js';

const UNREAD = {
  id: 'unread',
  kind: 'ride-cancelled',
  rideId: 'ronda',
  rideTitle: 'Ronda',
  rideStartsAt: Date.parse('2027-01-17T08:00Z'),
  timeZone: 'Europe/Madrid',
  createdAt: Date.parse('2027-01-15T08:00Z'),
  readAt: null,
};
const READ = { ...UNREAD, id: 'read', kind: 'guide-assigned', readAt: UNREAD.createdAt };

const renderList = (notifications) =>
  renderScreen(NotificationsScreen, {
    api: { notifications: { subscribeToList: createSubscription(notifications) } },
  });

test('says what will appear when there is nothing', async () => {
  await renderList([]);

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
});

test('marks only the unread notifications as read', async () => {
  const { api } = await renderList([UNREAD, READ]);

  await screen.findByText('New');

  expect(api.notifications.markAsRead.mock.calls).toEqual([['lucia', ['unread']]]);
});

test('opens the ride of a notification', async () => {
  const { onNavigate } = await renderList([UNREAD]);

  await userEvent.press(await screen.findByRole('button', { name: /^Ride cancelled, Ronda/ }));

  expect(onNavigate).toHaveBeenCalledWith('RideDetail', { rideId: 'ronda' });
});
