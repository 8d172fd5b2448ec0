import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { pointLabelSchema, RIDE_BOUNDS } from '@rafaga/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button.js';
import { Sheet } from '../common/Sheet.js';
import { TextField } from '../common/TextField.js';

function LabelForm({ label, onSave }) {
  const { t } = useTranslation('organiser');
  const [text, setText] = useState(label);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: newLabel, error } = pointLabelSchema.safeParse(text);
  const issue = isSubmitted ? error?.issues[0].message : null;

  function submitLabel() {
    setIsSubmitted(true);
    if (!error) onSave(newLabel);
  }

  return (
    <>
      <TextField
        label={t('route.name')}
        inputComponent={BottomSheetTextInput}
        value={text}
        error={issue && t(`validation.label.${issue}`, RIDE_BOUNDS.label)}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitLabel}
      />
      <Button label={t('actions.save')} onPress={submitLabel} />
    </>
  );
}

export function RenamePointSheet({ isOpen, label, onSave, onClose }) {
  const { t } = useTranslation('organiser');

  function saveLabel(newLabel) {
    onSave(newLabel);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('route.renameTitle')}>
      <LabelForm key={label} label={label} onSave={saveLabel} />
    </Sheet>
  );
}
