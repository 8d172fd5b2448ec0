import { SHADOWS } from '../../constants/colors.js';
import { RADIUS, SIZES } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A round button on a raised surface, or only its icon when `isPlain`. `children` overlay a badge. */
export function IconButton({
  icon,
  label,
  color = 'text',
  isPlain = false,
  style,
  children,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      pressedScale={0.92}
      style={[styles.button, !isPlain && styles.raised, style]}
      {...props}
    >
      <Icon icon={icon} color={color} size={21} />
      {children}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  raised: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
});
