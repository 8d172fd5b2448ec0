import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/common/Screen.js';
import { createRouteMarkers } from '../../components/map/createRouteMarkers.js';
import { CenterPin } from '../../components/organiser/CenterPin.js';
import { MyPositionButton } from '../../components/organiser/MyPositionButton.js';
import { PointPickerPanel } from '../../components/organiser/PointPickerPanel.js';
import { PointPickerToolbar } from '../../components/organiser/PointPickerToolbar.js';
import { SHADOWS } from '../../constants/colors.js';
import { GUTTER, RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { usePointPicker } from '../../hooks/organiser/usePointPicker.js';

/**
 * Responds with `{ lat, lng }`. Params: `purpose` (`garage`, `start` or `stop`), the `point` already
 * chosen or null, and optionally a `center` to open at and the `route` points to draw.
 */
export function PointPickerScreen({ route: { params } }) {
  const { MapView } = useServices();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const picker = usePointPicker(params);
  const { purpose, point, route = point ? [point] : [] } = params;
  const toolbarTop = insets.top + SPACING.sm;
  const padding = { top: toolbarTop + SIZES.touchTarget, right: 0, bottom: RADIUS.sheet, left: 0 };

  return (
    <Screen isFullBleed>
      <View style={styles.mapArea}>
        <MapView
          {...picker.mapProps}
          markers={createRouteMarkers(route)}
          polyline={route}
          padding={padding}
          style={StyleSheet.absoluteFill}
        />
        <CenterPin purpose={purpose} padding={padding} />
        <PointPickerToolbar top={toolbarTop} onLocalityChosen={picker.moveToLocality} />
        <MyPositionButton onPosition={picker.moveToPosition} style={styles.positionButton} />
      </View>
      <PointPickerPanel
        purpose={purpose}
        point={picker.pinPoint}
        locality={picker.locality}
        onConfirm={picker.confirmPoint}
      />
    </Screen>
  );
}

const createStyles = (colors) => ({
  mapArea: { flex: 1 },
  positionButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: RADIUS.sheet + SPACING.lg,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.floating,
  },
});
