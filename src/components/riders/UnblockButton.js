import { useTranslation } from 'react-i18next';
import { useUnblockRider } from '../../hooks/riders/useBlockActions.js';
import { Button } from '../common/Button.js';

export function UnblockButton({ block, isCompact }) {
  const { t } = useTranslation('riders');
  const { mutate, isPending } = useUnblockRider(block);
  return (
    <Button
      variant="tonal"
      label={t('unblock.action')}
      aria-label={t('unblock.label', { displayName: block.blockedName })}
      isCompact={isCompact}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
