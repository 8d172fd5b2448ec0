import { parseTypedNumber } from './typedNumber.js';

test.each([
  ['1.200', 1200],
  ['1,200', 1200],
  ['1 200', 1200],
  ['1200 CC', 1200],
  [' 650 ', 650],
  ['85,5', 85.5],
  ['85.5', 85.5],
])('parses %j as %d', (text, value) => {
  expect(parseTypedNumber(text, { units: ['cc'] })).toEqual({ value });
});

test.each([
  ['  ', 'required'],
  ['1.2.3', 'ambiguous-number'],
  ['12,3456', 'ambiguous-number'],
  ['mil', 'not-a-number'],
  ['-5', 'not-a-number'],
])('rejects %j as %s', (text, error) => {
  expect(parseTypedNumber(text)).toEqual({ error });
});
