import { useLayoutEffect, useRef } from 'react';

/** Returns a ref to the latest `value`, for effects that must not restart when it changes. */
export function useLatestRef(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
