import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { RadioRow } from '../common/RadioRow.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';

/** Aligns the explanation with the row's title, past its icon tile. */
const TITLE_OFFSET = 48;

/** One choice of origin. A `blocker`, `{ message, action }`, disables it and says how to enable it. */
export function OriginRow({ blocker, ...rowProps }) {
  if (!blocker) return <RadioRow {...rowProps} />;

  return (
    <View>
      <View style={styles.header}>
        <RadioRow {...rowProps} disabled trailing={null} style={styles.row} />
        <TextButton {...blocker.action} />
      </View>
      <Text variant="secondary" color="textSecondary" style={styles.message}>
        {blocker.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  row: { flex: 1 },
  message: { marginLeft: TITLE_OFFSET, marginTop: -SPACING.sm, marginBottom: SPACING.sm },
});
