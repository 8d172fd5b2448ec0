import { createApi } from '../../../src/services/firebase/createApi.js';

/** Returns a fake `subscribeTo…` method that emits `data` at once, and later values on `emit`. */
export function createSubscription(data) {
  const listeners = new Set();
  let currentData = data;

  const subscribe = jest.fn((...args) => {
    const listener = args.find((arg) => typeof arg === 'function');
    listeners.add(listener);
    if (currentData !== undefined) listener(currentData);
    return () => listeners.delete(listener);
  });
  subscribe.emit = (newData) => {
    currentData = newData;
    listeners.forEach((listener) => listener(newData));
  };
  return subscribe;
}

function createSilentMethod(name) {
  return name.startsWith('subscribe') ? createSubscription() : jest.fn(() => new Promise(() => {}));
}

/** Returns an object with the real API's methods. Those that no `overrides` replaces never answer. */
export function createFakeApi(...overrides) {
  const api = createApi({});
  for (const methods of Object.values(api)) {
    for (const name of Object.keys(methods)) methods[name] = createSilentMethod(name);
  }

  for (const [area, methods] of overrides.flatMap(Object.entries)) {
    for (const [name, method] of Object.entries(methods)) {
      if (!api[area]?.[name]) throw new Error(`api.${area}.${name} does not exist`);
      api[area][name] = method;
    }
  }
  return api;
}
