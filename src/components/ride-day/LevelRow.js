import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../common/Icon.js';
import { LevelBadge } from '../common/LevelBadge.js';
import { ListRow } from '../common/ListRow.js';
import { Tag } from '../common/Tag.js';

export function LevelRow({ level, name, minPoints, currentLevel }) {
  const { t } = useTranslation('rideDay');
  const currentTag = <Tag label={t('levels.current')} style={styles.tag} />;
  const reachedMark = (
    <View accessible role="img" aria-label={t('levels.reached')}>
      <Icon icon={Check} color="success" />
    </View>
  );
  return (
    <ListRow
      leading={<LevelBadge level={level} size={38} isLocked={level > currentLevel} />}
      title={name}
      subtitle={t('points', { count: minPoints })}
      trailing={level === currentLevel ? currentTag : level < currentLevel && reachedMark}
    />
  );
}

const styles = StyleSheet.create({ tag: { alignSelf: 'center' } });
