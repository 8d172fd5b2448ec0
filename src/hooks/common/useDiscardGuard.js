import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/dialogStore.js';

/**
 * Asks before a screen with unsaved changes is left by button, gesture or Android back.
 * `dialog` overrides the dialog's text. Returns `allowExit()`, to call before leaving after a save.
 */
export function useDiscardGuard(hasChanges, dialog = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canExit =
      isExitAllowedRef.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
        ...dialog,
      }));
    if (canExit) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isExitAllowedRef.current = true;
  }, []);
}
