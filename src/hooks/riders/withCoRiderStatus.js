/** Returns `pages` for a list that also shows co-riders: complete once both queries have data. */
export function withCoRiderStatus(pages, coRidersQuery) {
  const hasCoRiders = coRidersQuery.data !== undefined;
  return {
    ...pages,
    isComplete: pages.isComplete && hasCoRiders,
    error: pages.error ?? (hasCoRiders ? null : coRidersQuery.error),
    refetch: () => Promise.all([coRidersQuery.refetch(), pages.refetch()]),
  };
}
