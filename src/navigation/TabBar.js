import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/common/Icon.js';
import { Text } from '../components/common/Text.js';
import { Touchable } from '../components/common/Touchable.js';
import { RADIUS, SPACING } from '../constants/layout.js';
import { useStyles } from '../hooks/common/useStyles.js';

const TAB_ICONS = { Rides: Route, Riders: Users, Me: Warehouse };

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        const label = t(`tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={TAB_ICONS[route.name]} color={color} size={22} />
            </View>
            <Text variant="caption" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  pill: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
});
