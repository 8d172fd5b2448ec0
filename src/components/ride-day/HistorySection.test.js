import { pressButton, renderScreen } from '../../../test/support/screen/index.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { HistorySection } from './HistorySection.js';

const renderSection = (fetchHistoryPage) =>
  renderScreen(HistorySection, { api: { rideDay: { fetchHistoryPage } } });

test('the empty row opens History', async () => {
  const { onNavigate } = await renderSection(async () => ({ rides: [], nextCursor: null }));
  await pressButton(/^No rides yet/);
  expect(onNavigate).toHaveBeenCalledWith('History', undefined);
});

test('History can be opened when the latest rides did not load', async () => {
  const { onNavigate } = await renderSection(() => Promise.reject(new ApiError('network')));
  await pressButton('See all history');
  expect(onNavigate).toHaveBeenCalledWith('History', undefined);
});
