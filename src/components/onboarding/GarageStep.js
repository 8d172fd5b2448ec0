import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMyProfile } from '../../hooks/common/useMyProfile.js';
import { setGarageOfferPending } from '../../store/sessionStore.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { ScrollScreen } from '../common/ScrollScreen.js';
import { TextButton } from '../common/TextButton.js';
import { EmptyGarageIllustration } from '../illustrations/EmptyGarageIllustration.js';
import { StepHeader } from './StepHeader.js';

/** Offers Add motorcycle. Onboarding ends when the rider skips it or is back with a motorcycle. */
export function GarageStep() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasMotorcycle = useMyProfile().primaryMotorcycleId !== null;

  useEffect(() => {
    if (isFocused && hasMotorcycle) setGarageOfferPending(false);
  }, [isFocused, hasMotorcycle]);

  const actions = (
    <>
      <Button
        icon={Plus}
        label={t('garageOffer.add')}
        onPress={() => navigation.navigate('MotorcycleForm', {})}
      />
      <TextButton label={t('garageOffer.skip')} onPress={() => setGarageOfferPending(false)} />
    </>
  );

  return (
    <ScrollScreen header={<StepHeader stepNumber={2} />} actions={actions}>
      <EmptyState
        illustration={EmptyGarageIllustration}
        title={t('garageOffer.title')}
        message={t('garageOffer.message')}
        style={styles.offer}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ offer: { flexGrow: 1, justifyContent: 'center' } });
