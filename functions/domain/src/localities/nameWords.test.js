import { getNamePrefixes, splitNameWords } from './nameWords.js';

test.each([
  ['José Ángel Muñoz', ['jose', 'angel', 'munoz']],
  ['Jose\u0301  ANGEL ', ['jose', 'angel']],
  ["María-José O'Neill", ['maria', 'jose', 'o', 'neill']],
  ['Rossi_46 🏍️', ['rossi', '46']],
  ['Иван 李', ['иван', '李']],
  ['a.b/c`*', ['a', 'b', 'c']],
  [' ¿? ', []],
])('splits %j into %j', (text, expected) => {
  expect(splitNameWords(text)).toEqual(expected);
});

test('lists every prefix of every word', () => {
  expect(getNamePrefixes('Íñi Ba')).toEqual({ i: true, in: true, ini: true, b: true, ba: true });
});

test('never splits a surrogate pair, which Firestore cannot store', () => {
  expect(Object.keys(getNamePrefixes('𠮷田'))).toEqual(['𠮷', '𠮷田']);
});
