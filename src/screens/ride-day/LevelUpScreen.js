import { getLevel, getLevelName } from '@rafaga/domain';
import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBackdrop } from '../../components/common/BrandBackdrop.js';
import { Button } from '../../components/common/Button.js';
import { LevelBadge } from '../../components/common/LevelBadge.js';
import { Text } from '../../components/common/Text.js';
import { AwardCard } from '../../components/ride-day/AwardCard.js';
import { Halo } from '../../components/ride-day/Halo.js';
import { GUTTER, SPACING } from '../../constants/layout.js';

const SHORT_SCREEN_HEIGHT = 720;

export function LevelUpScreen({ navigation, route }) {
  const { award } = route.params;
  const { t } = useTranslation('rideDay');
  const insets = useSafeAreaInsets();
  const haloSize = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 104 : 220;
  // A queued check-in can be confirmed while any screen is open.
  const isAboveRide = useNavigationState(({ routes }) =>
    routes.some(({ name }, index) => name === 'RideDetail' && routes[index + 1]?.key === route.key),
  );
  const level = getLevel(award.totalPoints);

  return (
    <BrandBackdrop>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingTop: insets.top + SPACING.lg }]}
      >
        <View style={styles.hero}>
          <Halo size={haloSize} color="onBrandHalo">
            <LevelBadge level={level} size={haloSize * 0.48} />
          </Halo>
          <Text variant="overline" color="accentSoft" style={styles.overline}>
            {t('levelUp.overline')}
          </Text>
          <Text role="heading" variant="display" color="white" align="center">
            {getLevelName(level)}
          </Text>
          <Text color="onBrandSecondary" align="center">
            {t('levelUp.message')}
          </Text>
        </View>
        <AwardCard award={award} />
      </ScrollView>
      <Button
        variant="onBrand"
        label={t(isAboveRide ? 'actions.backToRide' : 'actions.continue')}
        onPress={() => navigation.goBack()}
        style={[styles.button, { marginBottom: insets.bottom + SPACING.lg }]}
      />
    </BrandBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingHorizontal: GUTTER },
  hero: { alignItems: 'center', gap: SPACING.xs },
  overline: { marginTop: SPACING.lg },
  button: { marginHorizontal: GUTTER, marginTop: SPACING.md },
});
