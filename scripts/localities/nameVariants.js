import { splitNameWords } from '../../functions/domain/src/localities/nameWords.js';

const LEADING_ARTICLE = /^(el|la|los|las|l|els|les|a|o|as|os|es|sa|ses|s) /;

/** Names in everyday use that neither source lists, by official name. */
const COMMON_NAMES = {
  'A Coruña': ['La Coruña'],
  Bilbao: ['Bilbo'],
  Bizkaia: ['Vizcaya'],
  'Castelló de la Plana': ['Castellón', 'Castellón de la Plana'],
  'Donostia/San Sebastián': ['Donosti'],
  Eivissa: ['Ibiza'],
  Errenteria: ['Rentería'],
  Figueres: ['Figueras'],
  'Gernika-Lumo': ['Guernica'],
  Getxo: ['Guecho'],
  Gijón: ['Xixón'],
  Gipuzkoa: ['Guipúzcoa'],
  Girona: ['Gerona'],
  Hondarribia: ['Fuenterrabía'],
  'Illes Balears': ['Islas Baleares'],
  'Jerez de la Frontera': ['Jerez'],
  "L'Hospitalet de Llobregat": ['Hospitalet'],
  'Las Palmas de Gran Canaria': ['Las Palmas'],
  Lleida: ['Lérida'],
  Maó: ['Mahón'],
  Ourense: ['Orense'],
  Palma: ['Palma de Mallorca'],
  'San Cristóbal de La Laguna': ['La Laguna'],
  'Santiago de Compostela': ['Santiago'],
  Sanxenxo: ['Sangenjo'],
  Sevilla: ['Seville'],
  Terrassa: ['Tarrasa'],
  'Vitoria-Gasteiz': ['Vitoria', 'Gasteiz'],
  Xàtiva: ['Játiva'],
};

/** Returns the folded forms of `name`: each half of a bilingual name, with and without article. */
export function listNameVariants(name) {
  const variants = [...name.split('/'), ...(COMMON_NAMES[name] ?? [])]
    .map((variant) => splitNameWords(variant).join(' '))
    .flatMap((variant) => [variant, variant.replace(LEADING_ARTICLE, '')]);
  return [...new Set(variants)];
}

export function buildSearchText(names) {
  const variants = new Set(names.flatMap(listNameVariants));
  return `${[...variants].map((variant) => `| ${variant}`).join('')}|`;
}
