import { getLevel } from '@rafaga/domain';
import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBackdrop } from '../../components/common/BrandBackdrop.js';
import { Button } from '../../components/common/Button.js';
import { AwardCard } from '../../components/ride-day/AwardCard.js';
import { LevelHero } from '../../components/ride-day/LevelHero.js';
import { GUTTER, SPACING } from '../../constants/layout.js';

export function LevelUpScreen({ navigation, route }) {
  const { award } = route.params;
  const { t } = useTranslation('rideDay');
  const insets = useSafeAreaInsets();
  // A queued check-in can be confirmed while any screen is open.
  const isAboveRide = useNavigationState(({ routes }) =>
    routes.some(({ name }, index) => name === 'RideDetail' && routes[index + 1]?.key === route.key),
  );

  return (
    <BrandBackdrop>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingTop: insets.top + SPACING.lg }]}
      >
        <LevelHero level={getLevel(award.totalPoints)} />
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
  button: { marginHorizontal: GUTTER, marginTop: SPACING.md },
});
