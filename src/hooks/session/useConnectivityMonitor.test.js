import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderScreen } from '../../../test/support/screen/index.js';

const EmptyScreen = () => null;

async function emitNetworkState(state) {
  await act(async () => NetInfo.addEventListener.mock.lastCall[0](state));
}

test('restarts the streams when the network returns', async () => {
  const { api } = await renderScreen(EmptyScreen);
  await emitNetworkState({ isConnected: false });

  await emitNetworkState({ isConnected: true });

  expect(api.connection.reconnect).toHaveBeenCalledTimes(1);
});

test('reads the network state again on return from the background', async () => {
  await renderScreen(EmptyScreen);

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
