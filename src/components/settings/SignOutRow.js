import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { usePendingActions } from '../../hooks/common/usePendingActions.js';
import { useSignOut } from '../../hooks/common/useSignOut.js';
import { requestConfirmation } from '../../store/dialogStore.js';
import { ListRow } from '../common/ListRow.js';

export function SignOutRow() {
  const { t } = useTranslation('me');
  const signOut = useSignOut();
  const unsentCount = usePendingActions((actions) => actions.length);

  async function confirmSignOut() {
    const hasUnsentActions = unsentCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: hasUnsentActions
        ? t('settings.unsentWarning', { count: unsentCount })
        : t('settings.signOutMessage'),
      confirmLabel: t(hasUnsentActions ? 'settings.signOutAnyway' : 'settings.signOut'),
      isDestructive: hasUnsentActions,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListRow icon={LogOut} title={t('settings.signOut')} trailing={null} onPress={confirmSignOut} />
  );
}
