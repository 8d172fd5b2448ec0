import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Text } from '../common/Text.js';

export function LegalSection({ heading, paragraphs, items = [] }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable color="textSecondary">
          {paragraph}
        </Text>
      ))}
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <View style={styles.bullet} />
          <Text selectable color="textSecondary" style={styles.itemText}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  section: { gap: SPACING.sm, marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
  item: { flexDirection: 'row', gap: SPACING.md },
  bullet: {
    width: 6,
    height: 6,
    marginTop: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  itemText: { flex: 1 },
});
