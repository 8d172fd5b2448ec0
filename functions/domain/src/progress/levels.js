const LEVEL_NAMES = [
  'Arranque',
  'Rodaje',
  'Paseo',
  'Escapada',
  'Curva',
  'Ruta',
  'Puerto',
  'Sierra',
  'Travesía',
  'Horizonte',
  'Odisea',
  'Élite',
  'Maestría',
  'Leyenda',
  'Mito',
];

/** Ascending. Level n needs 100 × (n − 1)² points. The names are the same in every language. */
export const LEVELS = LEVEL_NAMES.map((name, index) => ({
  level: index + 1,
  name,
  minPoints: 100 * index ** 2,
}));

export function getLevel(points) {
  return LEVELS.filter(({ minPoints }) => points >= minPoints).length;
}

export function getLevelName(level) {
  return LEVELS[level - 1].name;
}

/** `fraction` is the share of the current level completed. At the top level `nextLevel` is null. */
export function getLevelProgress(points) {
  const level = getLevel(points);
  if (level === LEVELS.length) return { level, nextLevel: null, missingPoints: 0, fraction: 1 };

  const current = LEVELS[level - 1];
  const next = LEVELS[level];
  return {
    level,
    nextLevel: next.level,
    missingPoints: next.minPoints - points,
    fraction: (points - current.minPoints) / (next.minPoints - current.minPoints),
  };
}
