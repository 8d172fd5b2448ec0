import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMotorcycleForm } from '../../hooks/garage/useMotorcycleForm.js';
import { FormScreen } from '../common/FormScreen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { Spinner } from '../common/Spinner.js';
import { SwitchRow } from '../common/SwitchRow.js';
import { TextButton } from '../common/TextButton.js';
import { SaveActions } from '../me/SaveActions.js';
import { AppearanceFields } from './AppearanceFields.js';
import { EngineFields } from './EngineFields.js';
import { NameFields } from './NameFields.js';

/** Keeps the make suggestions above the keyboard. */
const SPACE_BELOW_FIELD = 76;

/** `motorcycles` is my garage, the primary one first. Without `motorcycleId` the form adds one. */
export function MotorcycleForm({ motorcycles, motorcycleId }) {
  const { t } = useTranslation('garage');
  // A deleted motorcycle leaves the garage while the screen is still sliding out.
  const [motorcycle] = useState(() => motorcycles.find(({ id }) => id === motorcycleId));
  const { id, form, submitForm, confirmDeletion, isSaving, isDeleting, errorMessage } =
    useMotorcycleForm(motorcycle);
  const canBecomePrimary = motorcycles.length > 0 && motorcycles[0].id !== id;

  const header = (
    <ScreenHeader isModal title={motorcycle ? t('form.editTitle') : t('add')}>
      {isDeleting && <Spinner color="error" />}
      {motorcycle && (
        <TextButton
          label={t('actions.delete')}
          color="error"
          disabled={isSaving || isDeleting}
          onPress={confirmDeletion}
        />
      )}
    </ScreenHeader>
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={header}
        spaceBelowField={SPACE_BELOW_FIELD}
        actions={
          <SaveActions
            errorMessage={errorMessage}
            isSaving={isSaving}
            disabled={isDeleting}
            onSave={submitForm}
          />
        }
      >
        <AppearanceFields />
        <NameFields />
        <EngineFields />
        {canBecomePrimary && (
          <Controller
            name="isPrimary"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                label={t('form.isPrimary')}
                description={t('form.isPrimaryHint')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
