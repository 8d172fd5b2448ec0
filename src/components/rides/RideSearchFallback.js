import { useIsOffline } from '../../hooks/common/useIsOffline.js';
import { QueryFallback } from '../common/QueryFallback.js';
import { NoRidesNearby } from './NoRidesNearby.js';
import { RideCardsSkeleton } from './RideCardsSkeleton.js';

/** Renders a search with no rides to show. Only a complete, current result means that none exist. */
export function RideSearchFallback({ search, criteria, isCompact = false }) {
  const isOffline = useIsOffline();
  if (search.isComplete && !search.error && !isOffline) {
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
