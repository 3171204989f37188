import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE = 60_000;

/** The time in milliseconds, renewed as each minute turns and when the app comes to the front. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = () => setNow(Date.now());
    // A hidden screen's timers are stopped, so its minute may have turned long ago.
    const untilNextMinute = now - (now % MINUTE) + MINUTE - Date.now();
    const timer = setTimeout(renew, Math.min(Math.max(untilNextMinute, 0), MINUTE));
    const subscription = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      subscription?.remove();
    };
  }, [now]);
  return now;
}
