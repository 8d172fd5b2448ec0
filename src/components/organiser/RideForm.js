import { RIDE_BOUNDS } from '@rafaga/domain';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useMyProfile } from '../../hooks/common/useMyProfile.js';
import { useErrorScroll } from '../../hooks/organiser/useErrorScroll.js';
import { useRideForm } from '../../hooks/organiser/useRideForm.js';
import { getErrorMessage } from '../../i18n/index.js';
import { Button } from '../common/Button.js';
import { FormScreen } from '../common/FormScreen.js';
import { Notice } from '../common/Notice.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { EstimateFields } from './EstimateFields.js';
import { GuideField } from './GuideField.js';
import { PaceField } from './PaceField.js';
import { RiderLimitField } from './RiderLimitField.js';
import { RideTextField } from './RideTextField.js';
import { RouteField } from './RouteField.js';
import { StartTimeFields } from './StartTimeFields.js';
import { TagsField } from './TagsField.js';

function NotesField() {
  const { t } = useTranslation('organiser');
  const { length } = useWatch({ name: 'notes' });
  return (
    <RideTextField
      name="notes"
      label={t('form.notes')}
      placeholder={t('form.notesPlaceholder')}
      hint={`${length}/${RIDE_BOUNDS.notes.maxLength}`}
      multiline
    />
  );
}

/** Says, before saving, that the edit will be announced to the riders who have joined. */
function ChangeNotice({ savedRide }) {
  const { t } = useTranslation('organiser');
  const [startsAt, start] = useWatch({ name: ['startsAt', 'start'] });
  const hasChanged =
    startsAt !== savedRide.startsAt ||
    start.lat !== savedRide.startLat ||
    start.lng !== savedRide.startLng;
  if (!hasChanged || savedRide.participantCount === 1) return null;
  return <Notice icon={Bell} message={t('form.ridersAreNotified')} />;
}

/** `savedRide` is the ride being edited. `draft` is a refused ride that is being resubmitted. */
export function RideForm({ title, initialValues, savedRide = null, draft = null }) {
  const { t } = useTranslation('organiser');
  const profile = useMyProfile();
  const { scrollRef, onFirstSectionLayout, scrollToError } = useErrorScroll();
  const { form, submit, isSaving, errorMessage } = useRideForm({
    initialValues,
    savedRide,
    draftRideId: draft?.rideId,
    onInvalid: scrollToError,
  });

  const actions = (
    <>
      {draft && !form.formState.isDirty && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title={t('refused.formTitle')}
          message={getErrorMessage(draft.error, 'organiser')}
        />
      )}
      {errorMessage && <Notice icon={TriangleAlert} tone="error" message={errorMessage} />}
      {savedRide && !errorMessage && <ChangeNotice savedRide={savedRide} />}
      <Button
        label={t(savedRide ? 'form.saveChanges' : 'form.publish')}
        isLoading={isSaving}
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<ScreenHeader isModal title={title} />}
        actions={actions}
        scrollRef={scrollRef}
      >
        <View style={styles.section} onLayout={onFirstSectionLayout}>
          <RideTextField
            name="title"
            label={t('form.title')}
            placeholder={t('form.titlePlaceholder')}
            returnKeyType="done"
          />
          <StartTimeFields />
          <RouteField />
        </View>
        <EstimateFields />
        <TagsField />
        <RiderLimitField participantCount={savedRide?.participantCount ?? 1} />
        <PaceField />
        <GuideField />
        <NotesField />
        {!profile.discoverable && <Notice icon={Eye} message={t('form.nameIsShown')} />}
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.lg } });
