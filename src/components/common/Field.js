import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { Text } from './Text.js';

/** Puts `label` above a control, and `error` (or else `hint`) below it. */
export function Field({ label, error, hint, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="secondary" color="error" role="alert">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
