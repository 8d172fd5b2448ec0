import { getRegionForPoints, getRegionForRadius } from './mapRegion.js';

const MALAGA = { lat: 36.72, lng: -4.42 };
const RONDA = { lat: 36.74, lng: -5.16 };

describe('getRegionForPoints', () => {
  test('centers the region between the outermost points', () => {
    const region = getRegionForPoints([MALAGA, { lat: 36.73, lng: -4.5 }, RONDA]);

    expect(region).toMatchObject({ lat: expect.closeTo(36.73), lng: expect.closeTo(-4.79) });
  });

  test('leaves a margin around the points', () => {
    expect(getRegionForPoints([MALAGA, RONDA]).lngDelta).toBeGreaterThan(0.74);
  });

  test('gives a single point a region with an area', () => {
    expect(getRegionForPoints([MALAGA])).toEqual({ ...MALAGA, latDelta: 0.04, lngDelta: 0.04 });
  });
});

describe('getRegionForRadius', () => {
  test('spans the diameter of the circle with a margin', () => {
    expect(getRegionForRadius(MALAGA, 50).latDelta).toBeCloseTo(0.99, 2);
  });

  test('spans twice as many degrees of longitude at latitude 60', () => {
    const region = getRegionForRadius({ lat: 60, lng: 0 }, 50);

    expect(region.lngDelta).toBeCloseTo(region.latDelta * 2);
  });
});
