import { applyAvailabilityEdits, diffAvailability } from '@rafaga/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileId } from '../../hooks/common/useProfileId.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useSaveAndClose } from '../../hooks/me/useSaveAndClose.js';
import { ScrollScreen } from '../common/ScrollScreen.js';
import { Text } from '../common/Text.js';
import { AvailabilityPicker } from './AvailabilityPicker.js';
import { SaveActions } from './SaveActions.js';

export function AvailabilityForm({ header, savedSlots }) {
  const { t } = useTranslation('me');
  const { api } = useServices();
  const profileId = useProfileId();
  // Only the edits are state, so that a newer `savedSlots` replaces a cached one without undoing them.
  const [edits, setEdits] = useState({});
  const slots = applyAvailabilityEdits(savedSlots, edits);
  const changes = diffAvailability(savedSlots, slots);
  const { saveAndClose, isSaving, errorMessage } = useSaveAndClose({
    hasChanges: changes.addedSlots.length + changes.removedSlots.length > 0,
    saveValues: (values) => api.me.saveAvailability(profileId, values),
    getSuccessMessage: () => t('availability.saved'),
  });

  function toggleSlot(key) {
    setEdits({ ...edits, [key]: !slots.includes(key) });
  }

  return (
    <ScrollScreen
      header={header}
      actions={
        <SaveActions
          errorMessage={errorMessage}
          isSaving={isSaving}
          onSave={() => saveAndClose(changes)}
        />
      }
    >
      <Text color="textSecondary">{t('availability.prompt')}</Text>
      <AvailabilityPicker slots={slots} onToggle={toggleSlot} />
    </ScrollScreen>
  );
}
