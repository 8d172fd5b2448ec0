import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const refreshNow = () => setNow(Date.now());
    const intervalId = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
