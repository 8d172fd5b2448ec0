import { projectRoute } from './projectRoute.js';

const SQUARE = { width: 80, height: 80, margin: 10 };

test('centres a route with no stops', () => {
  expect(projectRoute([{ lat: 37, lng: -5 }], SQUARE)).toEqual([{ x: 40, y: 40 }]);
});

test('fits the longer side between the margins, with north at the top', () => {
  const points = [
    { lat: 37, lng: -5 },
    { lat: 38, lng: -5 },
  ];

  expect(projectRoute(points, SQUARE)).toEqual([
    { x: 40, y: 70 },
    { x: 40, y: 10 },
  ]);
});
