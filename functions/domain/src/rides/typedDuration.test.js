import { formatTypedDuration, parseTypedDuration } from './typedDuration.js';

test.each([
  ['1 h 20', 80],
  ['1h20min', 80],
  ['1:20', 80],
  ['1:20 h', 80],
  [' 2 HORAS ', 120],
  ['1,5 h', 90],
  ['80 min.', 80],
  ['80', 80],
])('parses %j as %d minutes', (text, value) => {
  expect(parseTypedDuration(text)).toEqual({ value });
});

test.each(['3', '1.30', '1,30 h', '1 20', '1:75', 'un rato'])('reports %j as ambiguous', (text) => {
  expect(parseTypedDuration(text)).toEqual({ error: 'ambiguous-duration' });
});

test('reports blank text as required', () => {
  expect(parseTypedDuration('  ')).toEqual({ error: 'required' });
});

test.each([5, 60, 65, 200, 4320])('reads back %d formatted minutes', (value) => {
  expect(parseTypedDuration(formatTypedDuration(value))).toEqual({ value });
});
