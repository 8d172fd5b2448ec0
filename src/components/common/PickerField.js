import { useStyles } from '../../hooks/common/useStyles.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { createInputStyles } from './inputStyles.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Looks like a text field and opens a picker. Its accessible name is `<label>: <value>`. */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  trailingIcon,
  error,
  hint,
  onPress,
  style,
}) {
  const styles = useStyles(createInputStyles);
  const text = value || placeholder;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        label={`${label}: ${text}`}
        pressedScale={0.99}
        onPress={onPress}
        style={[styles.box, error && styles.invalid]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Text color={value ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
          {text}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}
