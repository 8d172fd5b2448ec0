import { QueryFallback } from './QueryFallback.js';

/** Renders `children(data)` whenever `query` has data, cached or fresh, and its fallback otherwise. */
export function QueryBoundary({ query, children, ...fallbackProps }) {
  if (query.data === undefined) return <QueryFallback query={query} {...fallbackProps} />;
  return children(query.data);
}
