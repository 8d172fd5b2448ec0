import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/common/useIsOffline.js';
import { Notice } from '../common/Notice.js';

/** Explains why the rides on screen may not be the current result of the filters. */
export function RideSearchNotice({ search }) {
  const { t } = useTranslation('rides');
  const isOffline = useIsOffline();
  if (!search.rides?.length) return null;

  if (search.isLastSearch)
    return <Notice tone="warning" icon={CloudOff} message={t('lastSearch')} />;
  if (!search.error || isOffline) return null;
  return (
    <Notice
      tone="warning"
      message={t('refreshFailed')}
      action={{ label: t('actions.retry'), onPress: () => search.refetch() }}
    />
  );
}
