export const TEST_LOGIN_ID = 'lucia';
export const HIDDEN_RIDER_IDS = ['ines', 'ramon'];

/** Columns: id, name, home locality, riding style, keys of MOTORCYCLES with the primary one first. */
const RIDER_ROWS = [
  ['lucia', 'Lucía Romero', 'Málaga', 'moderate', ['africaTwin', 'monster', 'vespa']],
  ['paco', 'Paco Ruiz', 'Málaga', 'moderate', ['gs', 'impala']],
  ['marta', 'Marta Gil', 'Torremolinos', 'sporty', ['rs660']],
  ['jose-angel', 'José Ángel Muñoz', 'Rincón de la Victoria', 'moderate', ['tracer', 'tmax']],
  ['carmen', 'Carmen Ortega', 'Alhaurín de la Torre', 'relaxed', ['bonneville']],
  ['dani', 'Dani Moreno', 'Málaga', 'sporty', ['z900']],
  ['rocio', 'Rocío Navarro', 'Benalmádena', 'moderate', ['tenere', 'vespa']],
  ['antonio', 'Antonio Vega', 'Vélez-Málaga', 'relaxed', ['sportster', 'rt']],
  ['ines', 'Inés Cabrera', 'Málaga', 'moderate', ['mt07']],
  ['salva', 'Salva Toledo', 'Cártama', 'sporty', ['duke', 'tenere']],
  ['elena', 'Elena Martín', 'Fuengirola', 'relaxed', ['rebel']],
  ['oliver', 'Oliver Bennett', 'Mijas', 'moderate', ['bonneville', 'gs']],
  ['nuria', 'Nuria Campos', 'Coín', 'moderate', ['cb500']],
  ['javi', 'Javi Heredia', 'Antequera', 'sporty', ['ninja']],
  ['alba', 'Alba Serrano', 'Málaga', 'relaxed', ['zero']],
  ['youssef', 'Youssef Amrani', 'Marbella', 'moderate', ['voge']],
  ['pilar', 'María del Pilar Fernández de Córdoba', 'Málaga', 'relaxed', ['tmax']],
  ['hugo', 'Hugo Lara', 'Torremolinos', 'relaxed', []],
  ['manolo', 'Manolo Reyes', 'Sevilla', 'moderate', ['rt', 'impala', 'vespa']],
  ['macarena', 'Macarena León', 'Dos Hermanas', 'sporty', ['monster']],
  ['curro', 'Curro Vargas', 'Alcalá de Guadaíra', 'moderate', ['tenere']],
  ['ana', 'Ana Belén Soto', 'Mairena del Aljarafe', 'relaxed', ['rebel']],
  ['ramon', 'Ramón Prieto', 'Sevilla', 'sporty', ['z900']],
  ['irene', 'Irene Castillo', 'Sevilla', 'moderate', ['mt07']],
  ['miguel', 'Miguel Ángel Rojas', 'Granada', 'sporty', ['duke', 'gs']],
  ['aurora', 'Aurora Jiménez', 'Armilla', 'moderate', ['tracer']],
  ['pablo', 'Pablo Molina', 'Motril', 'relaxed', ['sportster']],
  ['sara', 'Sara Quesada', 'Granada', 'moderate', ['cb500']],
  ['rafa', 'Rafa Luque', 'Córdoba', 'moderate', ['africaTwin']],
  ['lola', 'Lola Carmona', 'Córdoba', 'sporty', ['ninja']],
  ['andres', 'Andrés Pineda', 'Lucena', 'relaxed', ['voge']],
  ['chano', 'Chano Benítez', 'Cádiz', 'relaxed', ['bonneville', 'vespa']],
  ['mercedes', 'Mercedes Gallardo', 'Jerez de la Frontera', 'sporty', ['rs660', 'mt07']],
  ['alvaro', 'Álvaro Peña', 'Chiclana de la Frontera', 'moderate', ['tenere']],
  ['juanma', 'Juanma Cobo', 'Úbeda', 'moderate', ['gs']],
  ['teresa', 'Teresa Lozano', 'Jaén', 'relaxed', ['tracer']],
  ['indalecio', 'Indalecio Mañas', 'Almería', 'moderate', ['africaTwin']],
  ['mar', 'Mar Salmerón', 'Roquetas de Mar', 'sporty', ['duke']],
  ['cinta', 'Cinta Domínguez', 'Huelva', 'moderate', ['voge']],
  ['sergio', 'Sergio Macías', 'Aracena', 'sporty', ['z900']],
];

export const RIDERS = RIDER_ROWS.map(([id, displayName, home, ridingStyle, motorcycleKeys]) => ({
  id,
  displayName,
  home,
  ridingStyle,
  motorcycleKeys,
}));

/** Riders take these in turn. Weekday 0 is Monday. */
export const AVAILABILITY_PATTERNS = [
  { morning: [5, 6], afternoon: [4, 5], evening: [2] },
  { morning: [5, 6] },
  { morning: [6], afternoon: [6], evening: [3, 4] },
  { morning: [0, 1, 2, 3, 4, 6] },
  { afternoon: [4, 5, 6], evening: [4, 5] },
];

export const FOLLOWEE_IDS_BY_FOLLOWER = {
  lucia: ['paco', 'marta', 'rocio', 'miguel'],
  paco: ['lucia', 'marta', 'antonio'],
  marta: ['lucia', 'paco'],
  dani: ['lucia', 'salva'],
  carmen: ['lucia', 'paco'],
  alba: ['lucia'],
  macarena: ['manolo'],
  aurora: ['miguel'],
};
