import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from './useServices.js';

/**
 * Tracks the permission of the `location` or `camera` service without asking for it, and reads it
 * again on return from Settings. `status` is `granted`, `denied`, `undetermined`, or undefined
 * until it has been read.
 */
export function usePermission(serviceName) {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => service.getPermission(),
    staleTime: 0,
    meta: { isTransient: true },
  });

  async function requestPermission() {
    const newStatus = await service.requestPermission();
    // A read that began before the answer would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
