import { useMemo } from 'react';
import { useIncomingBlocks, useOutgoingBlocks } from './useBlocks.js';

/** Returns the Set of riders whom I blocked or who blocked me. Lists omit them and their rides. */
export function useBlockedIds() {
  const outgoingBlocks = useOutgoingBlocks().data;
  const incomingBlocks = useIncomingBlocks().data;
  return useMemo(
    () =>
      new Set([
        ...(outgoingBlocks ?? []).map((block) => block.blockedId),
        ...(incomingBlocks ?? []).map((block) => block.blockerId),
      ]),
    [outgoingBlocks, incomingBlocks],
  );
}
