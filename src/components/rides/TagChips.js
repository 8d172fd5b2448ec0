import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../common/Tag.js';
import { TAG_ICONS } from './tagIcons.js';

/** Shows the `tags` of a ride, followed by any further `Tag` in `children`. */
export function TagChips({ tags, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, style]}>
      {tags.map((tag) => (
        <Tag key={tag} icon={TAG_ICONS[tag]} label={t(`tags.${tag}`)} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
