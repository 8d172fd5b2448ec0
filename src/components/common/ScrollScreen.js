import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { ActionBar } from './ActionBar.js';
import { Screen } from './Screen.js';

/** A stack screen with a `header`, scrolling content and optional `actions` in the action bar. */
export function ScrollScreen({ header, actions, children, ...scrollProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (actions ? 0 : insets.bottom);
  return (
    <Screen>
      {header}
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
