import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TextButton } from './TextButton.js';

/** An inline explanation. `tone` is a key of `TONES`; `action` is `{ label, onPress }`. */
export function Notice({ title, message, icon = Info, tone = 'info', action, style }) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  const isAlert = tone === 'error';
  useAnnouncement(isAlert && (message ?? title));
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={content} size={18} />
      <View style={styles.body}>
        {title ? (
          <Text variant="label" color={content}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={content}>
            {message}
          </Text>
        ) : null}
        {action && <TextButton {...action} color={content} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADIUS.input },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
