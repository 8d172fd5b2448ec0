import { SIGN_IN_CODE } from '@rafaga/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Field } from '../common/Field.js';
import { Text } from '../common/Text.js';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

const getDigits = (text) => text.replace(/\D/g, '');

/** A whole code that is pasted after some typed digits replaces them. */
function parseCode(text, previousCode) {
  const addedDigits = getDigits(text.slice(previousCode.length));
  if (addedDigits.length === SIGN_IN_CODE.length) return addedDigits;
  return getDigits(text).slice(0, SIGN_IN_CODE.length);
}

/** Draws one cell per digit below a single transparent input, so that paste and autofill work. */
export function CodeField({ code, onChange, error }) {
  const { t } = useTranslation('signIn');
  const styles = useStyles(createStyles);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  useEffect(() => {
    if (!error) return;
    shakeOffset.set(
      withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 50 }))),
    );
  }, [error, shakeOffset]);

  return (
    <Field error={error}>
      <Animated.View style={shakeStyle}>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE.length }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, error && styles.invalid, index === code.length && styles.active]}
            >
              <Text variant="heading">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(parseCode(text, code))}
          style={styles.input}
        />
      </Animated.View>
    </Field>
  );
}

const createStyles = (colors) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
});
