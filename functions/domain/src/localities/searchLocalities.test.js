import { searchLocalities } from './searchLocalities.js';

test.each([
  ['jaen', 'Jaén'],
  ['  CÓRDOBA ', 'Córdoba'],
  ['velez malaga', 'Vélez-Málaga'],
  ['malaga velez', 'Vélez-Málaga'],
  ['sev', 'Sevilla'],
  ['ronda', 'Ronda'],
  ['puerto de santa', 'El Puerto de Santa María'],
  ['torre del mar', 'Torre del Mar'],
  ['elche', 'Elx/Elche'],
  ['elx', 'Elx/Elche'],
  ['gerona', 'Girona'],
  ['orense', 'Ourense'],
  ['la coruña', 'A Coruña'],
  ['hospitalet', "L'Hospitalet de Llobregat"],
])('ranks first for %j: %s', (query, expectedName) => {
  expect(searchLocalities(query)[0].name).toBe(expectedName);
});

test('ranks a whole name above a larger locality that begins with it', () => {
  expect(searchLocalities('mora')[0].name).toBe('Mora');
});

test('tells namesakes apart by province', () => {
  expect(searchLocalities('Arroyomolinos, Cáceres')[0]).toMatchObject({
    name: 'Arroyomolinos',
    province: 'Cáceres',
  });
});

test('returns at most 30 localities', () => {
  expect(searchLocalities('s')).toHaveLength(30);
});

test.each(['', ' | ', 'lisboa'])('finds nothing for %j', (query) => {
  expect(searchLocalities(query)).toEqual([]);
});
