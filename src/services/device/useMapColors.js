import { useColorScheme } from 'react-native';
import { MAP_COLORS } from '../../constants/mapColors.js';

export function useMapColors() {
  return useColorScheme() === 'dark' ? MAP_COLORS.dark : MAP_COLORS.light;
}
