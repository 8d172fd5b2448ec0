import { toApiError } from './apiError.js';

test.each([
  [
    'a refusal',
    { code: 'functions/failed-precondition', details: { reason: 'ride-full' } },
    'ride-full',
  ],
  [
    'a handler exception',
    { code: 'functions/internal', details: { reason: 'server-error' } },
    'server-error',
  ],
  ['an unreachable callable', { code: 'functions/internal' }, 'network'],
  [
    'a callable sent without its token',
    { code: 'functions/unauthenticated', details: { reason: 'unauthenticated' } },
    'network',
  ],
  ['an offline read', { code: 'unavailable' }, 'network'],
  ['a timeout', { name: 'TimeoutError' }, 'network'],
  ['a denied read', { code: 'permission-denied' }, 'permission-denied'],
  ['a missing index', { code: 'failed-precondition' }, 'server-error'],
])('classifies %s', (_, error, reason) => {
  expect(toApiError(error).reason).toBe(reason);
});
