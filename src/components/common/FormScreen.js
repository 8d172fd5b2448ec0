import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { ActionBar } from './ActionBar.js';
import { Screen } from './Screen.js';

/** A screen with text fields. It keeps the focused field and `actions` above the keyboard. */
export function FormScreen({
  header,
  actions,
  scrollRef,
  spaceBelowField = SPACING.xxl,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const heightAboveKeyboard = Math.max(0, barHeight - insets.bottom);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={heightAboveKeyboard + spaceBelowField}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
          {actions}
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
