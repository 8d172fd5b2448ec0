import { normalizeMake, suggestMakes } from './makes.js';

test.each([
  ['HONDA', 'Honda'],
  ['harley davidson', 'Harley-Davidson'],
  ['cf moto', 'CFMoto'],
])('normalizes %j to %j', (text, expectedMake) => {
  expect(normalizeMake(text)).toBe(expectedMake);
});

test('keeps an uncommon make as typed', () => {
  expect(normalizeMake('Lube NSU')).toBe('Lube NSU');
});

test.each([
  ['ya', ['Yamaha']],
  ['guz', ['Moto Guzzi']],
  ['ROYAL e', ['Royal Enfield']],
  ['xyz', []],
])('suggests for %j the makes %j', (text, expectedMakes) => {
  expect(suggestMakes(text)).toEqual(expectedMakes);
});

test('suggests the most common makes first before anything is typed', () => {
  expect(suggestMakes('').slice(0, 3)).toEqual(['Honda', 'Yamaha', 'BMW']);
});
