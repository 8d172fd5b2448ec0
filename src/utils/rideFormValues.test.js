import { getKmChanges, getNewRideValues, getRouteChanges } from './rideFormValues.js';

const START = { lat: 37, lng: -4, label: 'Alhama' };
const NEAR_STOP = { lat: 37.45, lng: -4, label: 'Alcalá' };
const FAR_STOP = { lat: 37.9, lng: -4, label: 'Arjona' };
const NEW_VALUES = getNewRideValues(Date.parse('2027-01-13T12:00Z'));
const ESTIMATED_VALUES = { ...NEW_VALUES, ...getRouteChanges(NEW_VALUES, [START, NEAR_STOP]) };

function changeRoute(values, points) {
  return { ...values, ...getRouteChanges(values, points) };
}

test('estimates the distance and riding time of a first stop', () => {
  expect(ESTIMATED_VALUES).toMatchObject({ km: '50 km', minutes: '1 h' });
});

test('updates both estimates with the route', () => {
  expect(changeRoute(ESTIMATED_VALUES, [START, FAR_STOP])).toMatchObject({
    km: '100 km',
    minutes: '2 h',
  });
});

test('clears both estimates with the last stop', () => {
  expect(changeRoute(ESTIMATED_VALUES, [START])).toMatchObject({ km: '', minutes: '' });
});

test('keeps an edited distance when the route changes', () => {
  expect(changeRoute({ ...ESTIMATED_VALUES, km: '168' }, [START, FAR_STOP]).km).toBe('168');
});

test('keeps an edited riding time when the route changes', () => {
  expect(changeRoute({ ...ESTIMATED_VALUES, minutes: '3 h' }, [START, FAR_STOP])).toMatchObject({
    km: '100 km',
    minutes: '3 h',
  });
});

test('estimates the riding time from a typed distance', () => {
  expect(getKmChanges(ESTIMATED_VALUES, '168')).toEqual({ km: '168', minutes: '3 h 20' });
});

test('keeps the entered time when the start moves to Tenerife', () => {
  const start = { lat: 28.4636, lng: -16.2518, label: 'Santa Cruz' };

  expect(changeRoute(NEW_VALUES, [start]).startsAt).toBe(Date.parse('2027-01-17T09:00Z'));
});
