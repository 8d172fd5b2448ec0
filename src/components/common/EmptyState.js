import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Shows an `illustration` component or an `icon` above the text. `children` are its buttons. */
export function EmptyState({ illustration: Illustration, icon, title, message, style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.container, style]}>
      {Illustration && <Illustration width={240} height={160} aria-hidden />}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="primary" size={36} strokeWidth={1.75} />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const createStyles = (colors) => ({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: SPACING.md },
});
