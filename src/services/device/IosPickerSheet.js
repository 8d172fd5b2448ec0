import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { DARK_THEME, LIGHT_THEME } from '../../constants/themes.js';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography.js';

/** Both locales have a 24-hour clock and weeks that begin on Monday. */
const LOCALE_BY_LANGUAGE = { es: 'es-ES', en: 'en-GB' };

/** The iOS picker is a plain view that reports every change, so this adds the sheet and buttons. */
export function IosPickerSheet({ options, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation();
  const { colors } = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(options.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={() => onDismiss()}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <NativePicker
            {...options}
            value={date}
            display={options.mode === 'date' ? 'inline' : 'spinner'}
            locale={LOCALE_BY_LANGUAGE[i18n.language]}
            accentColor={colors.primary}
            onValueChange={(_event, pickedDate) => setDate(pickedDate)}
          />
          <View style={styles.actions}>
            <SheetButton
              label={t('actions.cancel')}
              color={colors.onPrimaryContainer}
              backgroundColor={colors.primaryContainer}
              onPress={() => onDismiss()}
            />
            <SheetButton
              label={t('actions.done')}
              color={colors.onPrimary}
              backgroundColor={colors.primary}
              onPress={() => onConfirm(date)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

function SheetButton({ label, color, backgroundColor, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[TEXT_STYLES.cardTitle, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  actions: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: GUTTER },
  button: {
    flex: 1,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: 0.8 },
});
