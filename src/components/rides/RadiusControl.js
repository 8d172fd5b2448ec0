import Slider from '@react-native-community/slider';
import { SEARCH_RADIUS_KM } from '@rafaga/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { setRideFilters, useRideFilterStore } from '../../store/rideFilterStore.js';
import { RADIUS_STEP_KM } from '../../utils/searchRadius.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { Text } from '../common/Text.js';

const PRESET_RADII_KM = [10, 25, 50, 100, 300];

/** Sets the search radius. While the thumb is dragged only the label changes, so one search runs. */
export function RadiusControl() {
  const { t } = useTranslation('rides');
  const { colors } = useTheme();
  const format = useFormat();
  const radiusKm = useRideFilterStore((filters) => filters.radiusKm);
  const [draggedKm, setDraggedKm] = useState(null);

  function saveRadius(newRadiusKm) {
    setDraggedKm(null);
    setRideFilters({ radiusKm: newRadiusKm });
  }

  return (
    <View style={styles.control}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{t('radius.title')}</Text>
        <Text variant="section" color="primary">
          {format.formatKm(draggedKm ?? radiusKm)}
        </Text>
      </View>
      <Slider
        // React Native does not translate `aria-label` for a library's native view.
        accessibilityLabel={t('radius.title')}
        aria-valuemin={SEARCH_RADIUS_KM.min}
        aria-valuemax={SEARCH_RADIUS_KM.max}
        aria-valuenow={radiusKm}
        minimumValue={SEARCH_RADIUS_KM.min}
        maximumValue={SEARCH_RADIUS_KM.max}
        step={RADIUS_STEP_KM}
        value={radiusKm}
        tapToSeek
        onSlidingStart={setDraggedKm}
        // A screen reader changes the value without starting or completing a drag.
        onValueChange={draggedKm === null ? saveRadius : setDraggedKm}
        onSlidingComplete={saveRadius}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <SegmentedControl
        label={t('radius.presets')}
        options={PRESET_RADII_KM.map((value) => ({ value, label: format.formatKm(value) }))}
        value={radiusKm}
        onChange={saveRadius}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginVertical: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: SIZES.touchTarget },
});
