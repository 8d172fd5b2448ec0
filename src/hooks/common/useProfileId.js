import { useRiderScope } from './useRiderScope.js';

export function useProfileId() {
  return useRiderScope().profileId;
}
