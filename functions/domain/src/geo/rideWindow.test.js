import { getRideWindow } from './rideWindow.js';

const WEDNESDAY = '2027-01-13T11:00Z';

function getWindow(windowId, isoNow) {
  return getRideWindow(windowId, Date.parse(isoNow));
}

function toWindow(isoStart, isoEnd) {
  return { start: new Date(isoStart), end: new Date(isoEnd) };
}

test.each([
  ['thisWeek', '2027-01-20T22:59Z'],
  ['nextTwoWeeks', '2027-01-27T22:59Z'],
  ['all', '2027-04-13T11:00Z'],
])('%s runs from now to %s', (windowId, isoEnd) => {
  expect(getWindow(windowId, WEDNESDAY)).toEqual(toWindow(WEDNESDAY, isoEnd));
});

test('counts days from the date in Madrid, not in UTC', () => {
  expect(getWindow('thisWeek', '2027-01-13T23:30Z').end).toEqual(new Date('2027-01-21T22:59Z'));
});

test('accepts a Date as now', () => {
  expect(getRideWindow('thisWeek', new Date(WEDNESDAY))).toEqual(getWindow('thisWeek', WEDNESDAY));
});

test('rejects an unknown window id', () => {
  expect(() => getWindow('today', WEDNESDAY)).toThrow('windowId "today"');
});

describe('thisWeekend', () => {
  test.each([
    ['the first minute of Monday', '2027-01-10T23:00Z'],
    ['Friday morning', '2027-01-15T08:00Z'],
    ['the last minute of Sunday', '2027-01-17T22:59Z'],
  ])('runs from Friday 15:00 to Sunday 23:59 on %s', (_, isoNow) => {
    expect(getWindow('thisWeekend', isoNow)).toEqual(
      toWindow('2027-01-15T14:00Z', '2027-01-17T22:59Z'),
    );
  });

  test('follows the spring clock change', () => {
    expect(getWindow('thisWeekend', '2027-03-26T10:00Z')).toEqual(
      toWindow('2027-03-26T14:00Z', '2027-03-28T21:59Z'),
    );
  });

  test('follows the autumn clock change', () => {
    expect(getWindow('thisWeekend', '2027-10-31T00:30Z')).toEqual(
      toWindow('2027-10-29T13:00Z', '2027-10-31T22:59Z'),
    );
  });
});
