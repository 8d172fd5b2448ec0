import { profileFormSchema } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/common/FormScreen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { FormFallback } from '../../components/me/FormFallback.js';
import { SaveActions } from '../../components/me/SaveActions.js';
import { ProfileFields } from '../../components/profile/ProfileFields.js';
import { useGaragePoint } from '../../hooks/common/useGaragePoint.js';
import { useMyProfile } from '../../hooks/common/useMyProfile.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useSaveAndClose } from '../../hooks/me/useSaveAndClose.js';
import { useProfileForm } from '../../hooks/profile/useProfileForm.js';

/** Unchanged fields are not saved: the form may have opened on data that another phone has changed. */
function getChangedFields(fields, defaultValues) {
  const initialFields = profileFormSchema.parse(defaultValues);
  const isChanged = ([name, value]) =>
    JSON.stringify(value) !== JSON.stringify(initialFields[name]);
  return Object.fromEntries(Object.entries(fields).filter(isChanged));
}

function ProfileForm({ header, garagePoint }) {
  const { t } = useTranslation('me');
  const { api } = useServices();
  const profile = useMyProfile();
  const { control, handleSubmit, formState } = useProfileForm({ profile, garagePoint });
  const { saveAndClose, isSaving, errorMessage } = useSaveAndClose({
    hasChanges: formState.isDirty,
    saveValues: (fields) =>
      api.profile.saveProfile(profile.id, getChangedFields(fields, formState.defaultValues)),
    getSuccessMessage: () => t('profile.saved'),
  });

  return (
    <FormScreen
      header={header}
      actions={
        <SaveActions
          errorMessage={errorMessage}
          isSaving={isSaving}
          onSave={handleSubmit(saveAndClose)}
        />
      }
    >
      <ProfileFields control={control} />
    </FormScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation('me');
  const garagePoint = useGaragePoint();
  const header = <ScreenHeader isModal title={t('profile.edit')} />;

  if (garagePoint.data === undefined) return <FormFallback header={header} query={garagePoint} />;
  return <ProfileForm header={header} garagePoint={garagePoint.data} />;
}
