import { parseRideLink } from './parseRideLink.js';

test.each(['rafaga://ride/ronda-1', 'https://rafaga.example/ride/ronda-1/?utm_source=chat'])(
  'reads the ride id of %s',
  (url) => {
    expect(parseRideLink(url)).toBe('ronda-1');
  },
);

test.each([
  'https://rafaga.example/',
  'rafaga://ride/',
  'rafaga://ride/a%2Fb',
  'rafaga://rider/ronda-1',
])('finds no ride in %s', (url) => {
  expect(parseRideLink(url)).toBeNull();
});
