import { PROVINCES } from './localityData.generated.js';
import { getLocalityAt, getProvinceCodes, getSearchTexts } from './localityTable.js';
import { splitNameWords } from './nameWords.js';

const MAX_RESULT_COUNT = 30;

/** Returns the row indexes that match `words`, grouped from the best kind of match to the worst. */
function findMatchGroups(words) {
  const searchTexts = getSearchTexts();
  const provinceCodes = getProvinceCodes();
  const wordStarts = words.map((word) => ` ${word}`);
  const nameStart = `|${wordStarts.join('')}`;
  const wholeName = `${nameStart}|`;
  const groups = { wholeName: [], nameStart: [], nameWords: [], withProvince: [] };

  searchTexts.forEach((searchText, index) => {
    if (!searchText.includes(wordStarts[0])) return;
    const absentWords = wordStarts.filter((wordStart) => !searchText.includes(wordStart));
    const provinceText = PROVINCES[provinceCodes[index]].searchText;

    if (searchText.includes(wholeName)) groups.wholeName.push(index);
    else if (searchText.includes(nameStart)) groups.nameStart.push(index);
    else if (absentWords.length === 0) groups.nameWords.push(index);
    else if (absentWords.every((word) => provinceText.includes(word)))
      groups.withProvince.push(index);
  });
  return Object.values(groups);
}

/**
 * Returns the localities whose name has a word beginning with each word of `query`, ignoring case,
 * accents and word order. Words after the first may name the province instead ("mijas malaga").
 * Whole names rank first, then names that begin with `query`; population breaks ties.
 */
export function searchLocalities(query) {
  const words = splitNameWords(query);
  if (words.length === 0) return [];
  return findMatchGroups(words).flat().slice(0, MAX_RESULT_COUNT).map(getLocalityAt);
}
