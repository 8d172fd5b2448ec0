/** Colors that are the same in both themes. */
const FIXED_COLORS = {
  white: '#FFFFFF',
  ink: '#0D1B2A',
  inkSecondary: '#566376',
  brand: '#2F70C7',
  brandDeep: '#235495',
  brandNight: '#132F57',
  onBrandSecondary: '#EAF2FD',
  onBrandTrack: 'rgba(255, 255, 255, 0.24)',
  onBrandHalo: 'rgba(255, 255, 255, 0.12)',
  accent: '#FFB020',
  accentSoft: '#FFD27A',
  accentHalo: 'rgba(255, 176, 32, 0.28)',
  live: '#0B7A4E',
  onInverseSuccess: '#5FD6A0',
  onInverseError: '#FF8A80',
  scrim: 'rgba(5, 10, 20, 0.55)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#2F70C7',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EAF2FD',
  onPrimaryContainer: '#235495',
  primaryHalo: 'rgba(47, 112, 199, 0.22)',
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EDF4',
  surfaceRaised: '#FFFFFF',
  inverseSurface: '#0D1B2A',
  onInverseSurface: '#FFFFFF',
  text: '#0D1B2A',
  textSecondary: '#566376',
  border: '#E3E8F0',
  outline: '#C5CEDB',
  success: '#0B6B45',
  successContainer: '#DDF5E9',
  warning: '#7A4B00',
  warningContainer: '#FFF0CF',
  error: '#C62F2F',
  errorContainer: '#FEF0EF',
  illustrationBackground: '#EAF2FD',
  pinSelected: '#0D1B2A',
  onPinSelected: '#FFFFFF',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  primary: '#7DB0FF',
  onPrimary: '#0B1320',
  primaryContainer: '#1B2E4B',
  onPrimaryContainer: '#A9CBFF',
  primaryHalo: 'rgba(125, 176, 255, 0.24)',
  background: '#0B1320',
  surface: '#152033',
  surfaceVariant: '#202D43',
  surfaceRaised: '#33445F',
  inverseSurface: '#33445F',
  onInverseSurface: '#F1F5FB',
  text: '#F1F5FB',
  textSecondary: '#9DABC0',
  border: '#26344B',
  outline: '#3D4E6A',
  success: '#5FD6A0',
  successContainer: '#12382A',
  warning: '#FFD27A',
  warningContainer: '#3D2E0E',
  error: '#FF8A80',
  errorContainer: '#3F1D20',
  illustrationBackground: '#B9CCE8',
  pinSelected: '#FFB020',
  onPinSelected: '#0D1B2A',
};

/** White text keeps 4.5:1 contrast over the whole gradient. */
export const BRAND_GRADIENT = [FIXED_COLORS.brand, FIXED_COLORS.brandNight];

/** These continue the top and bottom edges of the sign-in landscape. */
export const SKY_GRADIENT = ['#8FB7EE', '#8FB7EE', FIXED_COLORS.brandNight];
export const SCENE_FADE_GRADIENT = ['#2158A300', '#2158A3'];
export const GROUND_GRADIENT = ['#2158A3', FIXED_COLORS.brandNight];

export const MOTORCYCLE_COLOR_VALUES = {
  blue: '#2F70C7',
  red: '#D63B30',
  orange: '#F07F1A',
  yellow: '#F2B90F',
  green: '#2E8B62',
  silver: '#B8C2CF',
  graphite: '#475569',
};

export const AVATAR_COLORS = [
  { background: '#DCE9FC', text: '#235495' },
  { background: '#FFE9BD', text: '#7A4B00' },
  { background: '#D5F2E3', text: '#0B6B45' },
  { background: '#E7E0FC', text: '#4B3A9E' },
  { background: '#FCDDE0', text: '#9C2333' },
];

export const SHADOWS = {
  card: '0px 2px 10px rgba(13, 27, 42, 0.06)',
  floating: '0px 4px 18px rgba(13, 27, 42, 0.16)',
};

/** Pairs of color token names for tinted elements. */
export const TONES = {
  info: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', content: 'textSecondary' },
  success: { background: 'successContainer', content: 'success' },
  warning: { background: 'warningContainer', content: 'warning' },
  error: { background: 'errorContainer', content: 'error' },
};
