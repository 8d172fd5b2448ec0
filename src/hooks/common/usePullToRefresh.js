import { useState } from 'react';

/** Returns the `refreshing` and `onRefresh` props of a list. Only a pull shows the spinner. */
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
