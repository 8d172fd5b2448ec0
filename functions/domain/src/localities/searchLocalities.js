import { PROVINCES } from './localityData.generated.js';
import { getLocalityAt, getProvinceCodes, getSearchTexts } from './localityTable.js';
import { splitNameWords } from './nameWords.js';

const MAX_RESULT_COUNT = 30;
const NAME_RANK_COUNT = 3;

/** Returns 0 when `terms` are a whole name, 1 when they begin a name, and otherwise 2. */
function getNameRank(searchText, terms) {
  const nameStart = `|${terms.join('')}`;
  if (searchText.includes(`${nameStart}|`)) return 0;
  return searchText.includes(nameStart) ? 1 : 2;
}

/** Returns the rank of a row, where lower is better, or null when a term matches nothing. */
function getRank(searchText, provinceText, terms) {
  const nameTerms = terms.filter((term) => searchText.includes(term));
  if (nameTerms.length === terms.length) return getNameRank(searchText, terms);

  const isMatch = terms.every((term) => nameTerms.includes(term) || provinceText.includes(term));
  return isMatch ? NAME_RANK_COUNT + getNameRank(searchText, nameTerms) : null;
}

/**
 * Returns the localities whose name has a word beginning with each word of `query`, ignoring case,
 * accents and word order. Words after the first may name the province instead ("mijas malaga").
 * Whole names rank first, then names that begin with `query`; population breaks ties.
 */
export function searchLocalities(query) {
  // With its leading space, a term matches only the beginning of a word.
  const terms = splitNameWords(query).map((word) => ` ${word}`);
  if (terms.length === 0) return [];

  const provinceCodes = getProvinceCodes();
  const indexesByRank = Array.from({ length: 2 * NAME_RANK_COUNT }, () => []);
  getSearchTexts().forEach((searchText, index) => {
    if (!searchText.includes(terms[0])) return;
    const rank = getRank(searchText, PROVINCES[provinceCodes[index]].searchText, terms);
    if (rank !== null) indexesByRank[rank].push(index);
  });
  return indexesByRank.flat().slice(0, MAX_RESULT_COUNT).map(getLocalityAt);
}
