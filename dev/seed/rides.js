import { MINUTE_MS } from '@rafaga/domain';

/** Columns: key of ROUTES, days from today, local time, organiser, joined, limit, other fields. */
function toPlan([routeKey, dayOffset, clockTime, organiserId, joinedCount, riderLimit, fields]) {
  return { routeKey, dayOffset, clockTime, organiserId, joinedCount, riderLimit, ...fields };
}

const WITH_TEST_LOGIN = { hasTestLogin: true };

/** Oldest first. The test login rode in consecutive weeks, so she has a streak. */
export const PAST_RIDES = [
  ['alpujarra', -45, '09:00', 'miguel', 5, 10],
  ['cabra', -42, '08:30', 'dani', 5, 8, WITH_TEST_LOGIN],
  ['ronda', -35, '09:00', 'paco', 8, 15, WITH_TEST_LOGIN],
  ['sierraNorte', -30, '09:30', 'manolo', 6, 12],
  ['axarquia', -28, '10:00', 'antonio', 4, 10, WITH_TEST_LOGIN],
  ['zafarraya', -21, '09:00', 'lucia', 6, 10],
  ['genal', -14, '09:00', 'marta', 5, 8, WITH_TEST_LOGIN],
  ['montes', -7, '09:30', 'paco', 7, 12, WITH_TEST_LOGIN],
  ['mijas', -4, '21:00', 'elena', 3, 10, { ...WITH_TEST_LOGIN, isNeverStarted: true }],
].map(toPlan);

export const UPCOMING_RIDES = [
  ['montes', 1, '09:30', 'dani', 5, 12],
  ['ronda', 2, '09:00', 'paco', 9, 15, { ...WITH_TEST_LOGIN, guideId: 'marta', isDelayed: true }],
  ['sierraNevada', 2, '10:00', 'miguel', 4, 8],
  ['chorro', 3, '10:00', 'salva', 6, 8],
  ['sierraNorte', 3, '09:00', 'manolo', 6, 14, { guideId: 'macarena' }],
  ['mijas', 4, '21:00', 'marta', 6, 6],
  ['genal', 4, '09:00', 'youssef', 3, 8, { ...WITH_TEST_LOGIN, isCancelled: true }],
  ['cabra', 5, '08:30', 'jose-angel', 4, 10],
  ['grazalema', 5, '09:30', 'mercedes', 3, 12],
  ['axarquia', 6, '10:00', 'antonio', 7, 20],
  ['subbetica', 6, '09:00', 'rafa', 3, 10],
  ['zafarraya', 7, '09:00', 'lucia', 5, 10, { guideId: 'paco' }],
  ['aracena', 8, '09:00', 'curro', 4, 12],
  ['montes', 9, '09:30', 'carmen', 2, 12],
  ['caboDeGata', 10, '09:00', 'indalecio', 2, 8],
  ['alpujarra', 12, '08:30', 'aurora', 5, 15, WITH_TEST_LOGIN],
  ['tarifa', 13, '10:00', 'chano', 3, 20],
  ['cazorla', 20, '09:00', 'juanma', 2, 10],
  ['ronda', 30, '09:00', 'rocio', 1, 15],
].map(toPlan);

/** Both start at the preview's default position, so Check in and Start ride work there. */
export const RIDE_DAY_RIDES = [
  ['torcal', 0, null, 'rocio', 7, 10, { ...WITH_TEST_LOGIN, startOffsetMs: -10 * MINUTE_MS }],
  ['comares', 0, null, 'lucia', 4, 8, { startOffsetMs: 25 * MINUTE_MS }],
].map(toPlan);
