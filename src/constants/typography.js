export const FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const MAX_FONT_SCALE = 1.6;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};
