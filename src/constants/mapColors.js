import { LIGHT_COLORS } from './colors.js';

/** The route is drawn over map tiles, so it has the same colors in both themes. */
export const ROUTE_COLORS = { line: LIGHT_COLORS.brand, casing: LIGHT_COLORS.white };

export const MAP_COLORS = {
  light: {
    land: '#EDF0E8',
    park: '#E0E9D8',
    water: '#C4DDF6',
    boundary: '#FFFFFF',
    road: '#FFFFFF',
    highway: '#FFE2A8',
    label: '#566376',
    circleFill: '#2F70C712',
    circleStroke: '#2F70C799',
  },
  dark: {
    land: '#1B273B',
    park: '#1A2F37',
    water: '#0E1929',
    boundary: '#2B3A53',
    road: '#33445F',
    highway: '#4A5F82',
    label: '#9DABC0',
    circleFill: '#7DB0FF14',
    circleStroke: '#7DB0FF99',
  },
};
