export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const GUTTER = 16;

export const RADIUS = { tag: 8, tile: 12, input: 14, card: 20, feature: 24, sheet: 28, pill: 999 };

export const SIZES = { button: 56, compactButton: 40, input: 52, touchTarget: 44, offlineBar: 32 };

export const MOTION_MS = 240;
