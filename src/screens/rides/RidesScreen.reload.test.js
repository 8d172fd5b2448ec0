import { DAY_MS } from '@rafaga/domain';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { flushUpdates, setOffline } from '../../../test/support/screen/index.js';
import { buildListedRide, renderRides } from '../../../test/support/screen/rides.js';
import { ApiError } from '../../services/firebase/apiError.js';

let mockListProps;

// A test renderer has no layout, so the tests call the list's scroll callbacks themselves.
jest.mock('@shopify/flash-list', () => {
  const { FlashList } = jest.requireActual('@shopify/flash-list');
  return {
    FlashList(props) {
      mockListProps = props;
      return <FlashList {...props} onEndReached={undefined} />;
    },
  };
});

const FIRST_PAGE = { rides: [buildListedRide()], nextCursor: { loadedRadiusKm: 10 } };
const LAST_PAGE = { rides: [buildListedRide({ id: 'far', title: 'Far ride' })], nextCursor: null };

async function renderFirstPage() {
  const fetchRidePage = jest.fn(async ({ cursor }) => (cursor ? LAST_PAGE : FIRST_PAGE));
  await renderRides([], { api: { nearby: { fetchRidePage } } });
  await screen.findByText(FIRST_PAGE.rides[0].title);
  return fetchRidePage;
}

async function triggerListEvent(propName) {
  await act(async () => {
    mockListProps[propName]();
  });
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

test('the end of the list, reached during a reload, loads the next page after it', async () => {
  const fetchRidePage = await renderFirstPage();
  let resolveReload;
  fetchRidePage.mockReturnValueOnce(new Promise((resolve) => (resolveReload = resolve)));
  await triggerListEvent('onRefresh');
  await triggerListEvent('onEndReached');

  await act(async () => resolveReload(FIRST_PAGE));

  expect(await screen.findByText('Far ride')).toBeVisible();
});

test('the cursor of a result that failed to reload is not used', async () => {
  const fetchRidePage = await renderFirstPage();
  fetchRidePage.mockClear().mockRejectedValueOnce(new ApiError('server-error'));
  await triggerListEvent('onRefresh');

  await triggerListEvent('onEndReached');

  expect(fetchRidePage.mock.calls).toEqual([[expect.objectContaining({ cursor: null })]]);
});

test('a failed page offers a retry at the end of the list', async () => {
  const fetchRidePage = await renderFirstPage();
  fetchRidePage.mockRejectedValueOnce(new ApiError('server-error'));
  await triggerListEvent('onEndReached');

  await userEvent.press((await screen.findAllByRole('button', { name: 'Try again' })).at(-1));

  expect(await screen.findByText('Far ride')).toBeVisible();
});

test('offline, the end of a partial list says that more is not stored', async () => {
  await renderFirstPage();

  await setOffline(true);

  expect(screen.getByText('Not saved on this phone yet')).toBeVisible();
});

test("yesterday's empty result is not reported as no rides while it reloads", async () => {
  const { api } = await renderRides([]);
  await screen.findByText('No rides nearby');
  api.nearby.fetchRidePage.mockReturnValue(new Promise(() => {}));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No rides nearby')).toBeNull();
});
