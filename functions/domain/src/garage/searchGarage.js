import { splitNameWords } from '../localities/index.js';

/** Returns the motorcycles whose make and model contain every word of `text`, however punctuated. */
export function searchGarage(motorcycles, text) {
  const words = splitNameWords(text);
  return motorcycles.filter(({ make, model }) => {
    const name = splitNameWords(`${make} ${model}`).join('');
    return words.every((word) => name.includes(word));
  });
}
