import AsyncStorage from '@react-native-async-storage/async-storage';
import { createActionQueue } from './createActionQueue.js';

const JOIN = { type: 'join', rideId: 'ronda' };
const LEAVE = { type: 'leave', rideId: 'ronda' };
const OTHER_JOIN = { type: 'join', rideId: 'tarifa' };

let lastId = 0;

async function createQueue(sendAction = jest.fn(async () => 'result')) {
  const callbacks = {
    sendAction,
    onConfirmed: jest.fn(),
    onRefused: jest.fn(),
    onError: jest.fn(),
  };
  const queue = createActionQueue({
    storage: AsyncStorage,
    storageKey: 'actions',
    createId: () => String((lastId += 1)),
    ...callbacks,
  });
  await queue.restore();
  return { ...queue, ...callbacks, getActions: () => queue.store.getState().actions };
}

async function sendActions(queue, ...actions) {
  for (const action of actions) await queue.enqueue(action);
  queue.resume();
  await jest.advanceTimersByTimeAsync(0);
}

const createFailingSender = (reason) => jest.fn().mockRejectedValue({ reason });
const createUnresponsiveSender = () => jest.fn(() => new Promise(() => {}));

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());

test('confirms an action with its result and removes it', async () => {
  const queue = await createQueue();

  await sendActions(queue, JOIN);

  expect(queue.onConfirmed).toHaveBeenCalledWith(expect.objectContaining(JOIN), 'result');
  expect(queue.getActions()).toEqual([]);
});

test('sends nothing while paused', async () => {
  const queue = await createQueue();

  await queue.enqueue(JOIN);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(queue.sendAction).not.toHaveBeenCalled();
});

test('sends one action at a time, in order', async () => {
  const queue = await createQueue(createUnresponsiveSender());

  await sendActions(queue, JOIN, OTHER_JOIN);

  expect(queue.sendAction.mock.calls).toMatchObject([[JOIN]]);
});

test('a repeated tap adds nothing', async () => {
  const queue = await createQueue();

  await Promise.all([queue.enqueue(JOIN), queue.enqueue(JOIN)]);

  expect(queue.getActions()).toHaveLength(1);
});

test('leave cancels a join that was never attempted', async () => {
  const queue = await createQueue();

  await sendActions(queue, JOIN, LEAVE);

  expect(queue.sendAction).not.toHaveBeenCalled();
});

test('leave follows a join that was attempted', async () => {
  const queue = await createQueue(createFailingSender('network'));
  await sendActions(queue, JOIN);

  await queue.enqueue(LEAVE);

  expect(queue.getActions()).toMatchObject([JOIN, LEAVE]);
});

test('a refusal rolls back one action and the next is sent', async () => {
  const queue = await createQueue(jest.fn().mockRejectedValueOnce({ reason: 'ride-full' }));

  await sendActions(queue, JOIN, OTHER_JOIN);

  expect(queue.onRefused.mock.calls).toMatchObject([[JOIN, { reason: 'ride-full' }]]);
  expect(queue.onConfirmed.mock.calls).toMatchObject([[OTHER_JOIN, undefined]]);
});

test('the third server error rolls back', async () => {
  const queue = await createQueue(createFailingSender('server-error'));

  await sendActions(queue, JOIN);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(queue.sendAction).toHaveBeenCalledTimes(3);
  expect(queue.onRefused).toHaveBeenCalledTimes(1);
});

test('network failures retry with a backoff capped at 30 seconds', async () => {
  const queue = await createQueue(createFailingSender('network'));

  await sendActions(queue, JOIN);
  await jest.advanceTimersByTimeAsync((1 + 2 + 4 + 8 + 16 + 30 + 30) * 1000);

  expect(queue.sendAction).toHaveBeenCalledTimes(8);
  expect(queue.onRefused).not.toHaveBeenCalled();
});

test('an action that was in flight is sent again after a restart', async () => {
  await sendActions(await createQueue(createUnresponsiveSender()), JOIN);

  const restartedQueue = await createQueue();
  await sendActions(restartedQueue);

  expect(restartedQueue.onConfirmed.mock.calls).toMatchObject([[JOIN, 'result']]);
});

test('a confirmed action is not sent again after a restart', async () => {
  await sendActions(await createQueue(), JOIN);

  const restartedQueue = await createQueue();

  expect(restartedQueue.getActions()).toEqual([]);
});

describe('a response that arrives after stop', () => {
  async function stopWithActionInFlight() {
    const queue = await createQueue(
      jest.fn(() => new Promise((_, reject) => setTimeout(reject, 1000, { reason: 'ride-full' }))),
    );
    await sendActions(queue, JOIN);
    queue.stop();
    return queue;
  }

  test('calls no callback', async () => {
    const queue = await stopWithActionInFlight();

    await jest.advanceTimersByTimeAsync(1000);

    expect(queue.onRefused).not.toHaveBeenCalled();
  });

  test('does not overwrite the actions that a later queue stored', async () => {
    await stopWithActionInFlight();
    await (await createQueue()).enqueue(OTHER_JOIN);

    await jest.advanceTimersByTimeAsync(1000);

    expect((await createQueue()).getActions()).toMatchObject([JOIN, OTHER_JOIN]);
  });
});

test('a callback that throws does not block the queue', async () => {
  const queue = await createQueue();
  queue.onConfirmed.mockRejectedValueOnce(new Error('Cache update failed'));

  await sendActions(queue, JOIN, OTHER_JOIN);

  expect(queue.onError).toHaveBeenCalledTimes(1);
  expect(queue.getActions()).toEqual([]);
});

test.each(['{"version":1,"act', '{"version":1,"actions":[7]}'])(
  'reports the corrupt queue %s and starts empty',
  async (storedJson) => {
    await AsyncStorage.setItem('actions', storedJson);

    const queue = await createQueue();

    expect(queue.onError).toHaveBeenCalledTimes(1);
    expect(queue.getActions()).toEqual([]);
  },
);

test('opens a queue stored in format version 1', async () => {
  const action = {
    ...JOIN,
    id: 'stored',
    attemptCount: 2,
    serverErrorCount: 1,
    rideTitle: 'Ronda',
  };
  await AsyncStorage.setItem('actions', JSON.stringify({ version: 1, actions: [action] }));

  expect((await createQueue()).getActions()).toEqual([action]);
});
