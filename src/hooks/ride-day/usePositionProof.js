import { findPositionRefusal } from '@rafaga/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCurrentPosition } from '../common/useCurrentPosition.js';
import { useLatestRef } from '../common/useLatestRef.js';

/**
 * Requests the position on mount and on `locate()`. Calls `onProof({ position })` when it is at
 * the start of `ride`, unless unmounted by then; otherwise `failure` is `{ reason, details }`.
 */
export function usePositionProof(ride, onProof) {
  const { permission, requestPosition } = useCurrentPosition();

  async function requestValidPosition() {
    const position = await requestPosition();
    const refusal = findPositionRefusal(ride, position);
    if (refusal === null) return position;

    const { reason, ...details } = refusal;
    throw Object.assign(new Error(`Position was refused with ${reason}`), { reason, details });
  }

  const { mutate, error } = useMutation({ mutationFn: requestValidPosition });
  const locate = () => mutate(undefined, { onSuccess: (position) => onProof({ position }) });
  const locateRef = useLatestRef(locate);

  // Also runs when the rider returns from Settings with the permission granted.
  const isDenied = permission === 'denied';
  useEffect(() => {
    if (!isDenied) locateRef.current();
  }, [isDenied, locateRef]);

  return { failure: isDenied ? { reason: 'location-denied' } : error, locate };
}
