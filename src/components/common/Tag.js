import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A small static label, such as a ride tag or status. `tone` is a key of `TONES`. */
export function Tag({ label, icon, tone = 'info', style }) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} color={content} size={13} />}
      <Text variant="caption" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
});
