import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button.js';
import { Notice } from '../common/Notice.js';

/** The content of a form's action bar: Save, below the reason why the last save failed. */
export function SaveActions({ errorMessage, isSaving, disabled, onSave }) {
  const { t } = useTranslation();
  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={t('actions.save')}
        isLoading={isSaving}
        disabled={disabled}
        onPress={() => onSave()}
      />
    </>
  );
}
