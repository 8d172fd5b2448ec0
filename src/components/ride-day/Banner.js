import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors.js';
import { RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

const BANNER_TONES = { ...TONES, live: { background: 'live', content: 'white' } };

/** `tone` is `live` or a key of `TONES`. `action` holds the props of a button below the text. */
export function Banner({ icon, tone, title, subject, message, action, onPress }) {
  const { colors } = useTheme();
  const { background, content } = BANNER_TONES[tone];
  const summary = (
    <>
      <Icon icon={icon} color={content} size={22} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="bodyStrong" color={content}>
          {title}
        </Text>
        {subject ? (
          <Text variant="label" color={content}>
            {subject}
          </Text>
        ) : null}
        <Text variant="secondary" color={content}>
          {message}
        </Text>
      </View>
    </>
  );

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {onPress ? (
        <Touchable
          label={[title, subject, message].filter(Boolean).join(', ')}
          pressedScale={0.99}
          onPress={onPress}
          style={styles.summary}
        >
          {summary}
          <Icon icon={ChevronRight} color={content} />
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {action && <Button variant="onBrand" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  action: { minHeight: SIZES.touchTarget, marginBottom: SPACING.md },
});
