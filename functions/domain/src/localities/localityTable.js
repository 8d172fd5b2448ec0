import { COLUMNS, PROVINCES } from './localityData.generated.js';

/** Returns a function that splits a generated column on its first call, not at app start-up. */
function createColumnGetter(text, parseValue = String) {
  let values;
  return () => {
    values ??= text.split(';').map(parseValue);
    return values;
  };
}

// Every column has one value per locality, in descending order of population.
const getIds = createColumnGetter(COLUMNS.id);
const getEncodedNames = createColumnGetter(COLUMNS.name);
export const getProvinceCodes = createColumnGetter(COLUMNS.provinceCode);
export const getLatitudes = createColumnGetter(COLUMNS.lat, Number);
export const getLongitudes = createColumnGetter(COLUMNS.lng, Number);

/** A search text has the form `| alacant| alicante|`: the folded words of each name variant. */
export const getSearchTexts = createColumnGetter(COLUMNS.searchText);

export function getLocalityAt(index) {
  const province = PROVINCES[getProvinceCodes()[index]];
  return {
    id: getIds()[index],
    name: decodeURIComponent(getEncodedNames()[index]),
    province: province.name,
    region: province.region,
    lat: getLatitudes()[index],
    lng: getLongitudes()[index],
  };
}

/** Returns the locality with `id`, or null. A municipality's id is its INE code. */
export function getLocalityById(id) {
  const index = getIds().indexOf(id);
  return index === -1 ? null : getLocalityAt(index);
}
