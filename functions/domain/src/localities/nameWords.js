/** Returns the lower-case, unaccented words of `text`. A word is a run of letters and digits. */
export function splitNameWords(text) {
  const foldedText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns every prefix of every word of `name` as a map: `{ j: true, jo: true, jos: true }`. */
export function getNamePrefixes(name) {
  const prefixes = splitNameWords(name).flatMap((word) => {
    const characters = Array.from(word);
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}
