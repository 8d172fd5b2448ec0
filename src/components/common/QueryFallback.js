import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/common/useIsOffline.js';
import { getErrorMessage } from '../../i18n/index.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Notice } from './Notice.js';

/**
 * Renders a query that has no data yet: the offline state, the error with a retry, or `skeleton`.
 * `isCompact` suits a section of a screen.
 */
export function QueryFallback({ query, skeleton, isCompact = false }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline() || query.error?.reason === 'network';
  if (!isOffline && !query.error) return skeleton;

  const content = isOffline
    ? { icon: CloudOff, title: t('offline.title'), message: t('offline.message') }
    : { icon: TriangleAlert, title: t('loadError.title'), message: getErrorMessage(query.error) };
  const retryAction = { label: t('actions.retry'), onPress: () => query.refetch() };

  if (isCompact)
    return <Notice {...content} tone="neutral" action={isOffline ? null : retryAction} />;
  return (
    <EmptyState {...content}>
      <Button variant="tonal" {...retryAction} />
    </EmptyState>
  );
}
