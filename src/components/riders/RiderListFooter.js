import { QueryFallback } from '../common/QueryFallback.js';
import { RowsSkeleton } from '../common/RowsSkeleton.js';

/** Ends a paged list: its loading, offline or error state until complete, and then `children`. */
export function RiderListFooter({ pages, hasRows, children }) {
  if (pages.isComplete) return children;
  return (
    <QueryFallback
      query={pages}
      isCompact={hasRows}
      skeleton={<RowsSkeleton rowCount={hasRows ? 2 : 6} />}
    />
  );
}
