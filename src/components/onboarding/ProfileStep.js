import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnlineMutation } from '../../hooks/common/useOnlineMutation.js';
import { useProfileId } from '../../hooks/common/useProfileId.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useSignOut } from '../../hooks/common/useSignOut.js';
import { useProfileForm } from '../../hooks/profile/useProfileForm.js';
import { setGarageOfferPending } from '../../store/sessionStore.js';
import { Button } from '../common/Button.js';
import { FormScreen } from '../common/FormScreen.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';
import { ProfileFields } from '../profile/ProfileFields.js';
import { StepHeader } from './StepHeader.js';

export function ProfileStep() {
  const { t, i18n } = useTranslation('profile');
  const { api } = useServices();
  const profileId = useProfileId();
  const signOut = useSignOut();
  const form = useProfileForm();

  const creation = useOnlineMutation({
    mutationFn(fields) {
      // Set first, because the profile's listener can fire before this request resolves.
      setGarageOfferPending(true);
      return api.profile.createProfile(profileId, { ...fields, language: i18n.language });
    },
  });

  return (
    <FormScreen
      header={
        <StepHeader stepNumber={1}>
          <TextButton label={t('onboarding.signOut')} color="textSecondary" onPress={signOut} />
        </StepHeader>
      }
      actions={
        <Button
          label={t('onboarding.submit')}
          isLoading={creation.isPending || creation.isSuccess}
          onPress={form.handleSubmit((fields) => creation.mutate(fields))}
        />
      }
    >
      <View>
        <Text role="heading" variant="title">
          {t('onboarding.title')}
        </Text>
        <Text color="textSecondary">{t('onboarding.message')}</Text>
      </View>
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
