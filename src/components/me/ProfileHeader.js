import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { Avatar } from '../common/Avatar.js';
import { Text } from '../common/Text.js';

const MAX_HEADING_LENGTH = 24;

/** A rider's avatar, name, home locality and riding style, with `children` at the end. */
export function ProfileHeader({ profile, children }) {
  const { t } = useTranslation('me');
  const isLongName = profile.displayName.length > MAX_HEADING_LENGTH;
  return (
    <View style={styles.header}>
      <Avatar name={profile.displayName} size={60} />
      <View style={styles.texts}>
        <Text role="heading" variant={isLongName ? 'cardTitle' : 'heading'}>
          {profile.displayName}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t(`profile.summary.${profile.ridingStyle}`, { locality: profile.homeLocality })}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
