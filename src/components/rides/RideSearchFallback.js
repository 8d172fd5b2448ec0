import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/common/useIsOffline.js';
import { EmptyState } from '../common/EmptyState.js';
import { QueryFallback } from '../common/QueryFallback.js';
import { NoRidesNearby } from './NoRidesNearby.js';
import { RideCardsSkeleton } from './RideCardsSkeleton.js';

/** Renders a search with no rides to show. Only a complete, current result means that none exist. */
export function RideSearchFallback({ search, criteria, isCompact = false }) {
  const { t } = useTranslation('rides');
  const isOffline = useIsOffline();
  // The common offline text says "not saved", which would seem to describe a pending ride above it.
  if (isOffline) {
    return (
      <EmptyState
        icon={isCompact ? null : CloudOff}
        title={t('offlineSearch.title')}
        message={t('offlineSearch.message')}
      />
    );
  }
  if (search.isComplete && !search.error) {
    return <NoRidesNearby criteria={criteria} isCompact={isCompact} />;
  }
  return (
    <QueryFallback
      query={search}
      isCompact={isCompact}
      skeleton={<RideCardsSkeleton cardCount={isCompact ? 1 : 3} />}
    />
  );
}
