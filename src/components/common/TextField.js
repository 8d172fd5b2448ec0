import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/typography.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { createInputStyles } from './inputStyles.js';
import { Text } from './Text.js';

/**
 * A labelled `TextInput`. `suffix` is a unit such as `cc`; `trailing` is a control inside the box.
 * In a sheet, pass `BottomSheetTextInput` as `inputComponent`.
 */
export function TextField({
  label,
  error,
  hint,
  icon,
  suffix,
  trailing,
  inputComponent: Input = TextInput,
  onFocus,
  onBlur,
  style,
  boxStyle,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[styles.box, error ? styles.invalid : isFocused && styles.focused, boxStyle]}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="secondary" color="textSecondary">
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}
