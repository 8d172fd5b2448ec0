import { splitNameWords } from '../localities/index.js';

/** Makes common in Spain, in the order in which they are suggested. */
const COMMON_MAKES = [
  'Honda',
  'Yamaha',
  'BMW',
  'Kawasaki',
  'Suzuki',
  'KTM',
  'Ducati',
  'Triumph',
  'Harley-Davidson',
  'Kymco',
  'SYM',
  'Piaggio',
  'Vespa',
  'Voge',
  'Zontes',
  'Benelli',
  'Aprilia',
  'CFMoto',
  'Royal Enfield',
  'Moto Guzzi',
  'Husqvarna',
  'Keeway',
  'Macbor',
  'QJ Motor',
  'Peugeot',
  'Rieju',
  'Montesa',
  'GasGas',
  'Beta',
  'Sherco',
  'Indian',
  'MV Agusta',
  'Moto Morini',
  'Mash',
  'Brixton',
  'Fantic',
  'Lambretta',
  'Daelim',
  'Wottan',
  'Derbi',
  'Bultaco',
  'Ossa',
  'Sanglas',
  'Silence',
  'Zero',
  'NIU',
];

/** Returns `text` without case, accents, spaces or punctuation. */
function getComparisonKey(text) {
  return splitNameWords(text).join('');
}

/** Returns the usual spelling of a common make (`bmw` → `BMW`), or `text` for any other. */
export function normalizeMake(text) {
  const key = getComparisonKey(text);
  return COMMON_MAKES.find((make) => getComparisonKey(make) === key) ?? text;
}

/** Returns the common makes whose name, or a word of it, begins with `text`. */
export function suggestMakes(text) {
  const key = getComparisonKey(text);
  return COMMON_MAKES.filter((make) =>
    [getComparisonKey(make), ...splitNameWords(make)].some((word) => word.startsWith(key)),
  );
}
