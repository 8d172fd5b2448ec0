import { useRef } from 'react';

const REPEAT_INTERVAL_MS = 2000;

/**
 * The camera reports a code on every frame. The returned handler calls `onScan(text)` once per
 * code, and again only after that code has been out of view for REPEAT_INTERVAL_MS.
 */
export function useDistinctScans(onScan) {
  const lastSeenAtByText = useRef(new Map());

  return (text) => {
    const now = Date.now();
    const lastSeenAt = lastSeenAtByText.current.get(text) ?? -Infinity;
    lastSeenAtByText.current.set(text, now);
    if (now - lastSeenAt >= REPEAT_INTERVAL_MS) onScan(text);
  };
}
