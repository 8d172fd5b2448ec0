import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../../../constants/colors.js';
import { GUTTER, RADIUS, SIZES, SPACING } from '../../../constants/layout.js';
import { useAndroidBack } from '../../../hooks/common/useAndroidBack.js';
import { useStyles } from '../../../hooks/common/useStyles.js';
import { Icon } from '../../common/Icon.js';
import { IconButton } from '../../common/IconButton.js';
import { Text } from '../../common/Text.js';
import { Touchable } from '../../common/Touchable.js';
import { RouteMap } from '../../map/RouteMap.js';

/** Share of the window's height that the map takes between the header and the sheet. */
const MAP_HEIGHT_RATIO = 0.23;

/**
 * A route map under a sheet of `children` that scrolls over it. A tap on the map makes it full
 * screen and interactive. The header turns opaque and shows `title` once the sheet reaches it.
 */
export function MapSheetLayout({ points, title, headerActions, children }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const headerHeight = insets.top + SIZES.touchTarget + 2 * SPACING.sm;
  const mapHeight = headerHeight + Math.round(windowHeight * MAP_HEIGHT_RATIO);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [isMapCovered, setIsMapCovered] = useState(false);
  const collapseMap = () => setIsMapExpanded(false);

  useAndroidBack(useIsFocused() && isMapExpanded, collapseMap);

  const backProps = isMapExpanded
    ? { icon: X, label: t('detail.collapseMap'), onPress: collapseMap }
    : { icon: ArrowLeft, label: t('actions.back'), onPress: () => navigation.goBack() };

  return (
    <View style={styles.container}>
      {isMapExpanded ? (
        <RouteMap
          isInteractive
          points={points}
          padding={{ top: headerHeight }}
          style={styles.container}
        />
      ) : (
        <>
          <RouteMap
            key={mapHeight}
            points={points}
            padding={{ top: headerHeight - SPACING.sm, bottom: RADIUS.sheet }}
            style={[styles.pinnedToTop, { height: mapHeight + RADIUS.sheet }]}
          />
          <ScrollView
            bounces={false}
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) =>
              setIsMapCovered(nativeEvent.contentOffset.y > mapHeight - headerHeight)
            }
            contentContainerStyle={styles.scrollContent}
          >
            <Touchable
              label={t('detail.expandMap')}
              pressedScale={1}
              onPress={() => setIsMapExpanded(true)}
              style={[styles.mapWindow, { height: mapHeight }]}
            >
              <View style={styles.expandHint}>
                <Icon icon={Maximize2} size={16} />
              </View>
            </Touchable>
            <View style={styles.sheet}>{children}</View>
          </ScrollView>
        </>
      )}
      <View
        style={[
          styles.pinnedToTop,
          styles.header,
          { height: headerHeight, paddingTop: insets.top },
          isMapCovered && styles.opaqueHeader,
        ]}
      >
        <IconButton {...backProps} />
        <View style={styles.title}>
          {isMapCovered && (
            <Text variant="cardTitle" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {headerActions}
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  container: { flex: 1 },
  pinnedToTop: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrollContent: { flexGrow: 1 },
  mapWindow: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: GUTTER },
  expandHint: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  sheet: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  opaqueHeader: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  title: { flex: 1, pointerEvents: 'none' },
});
