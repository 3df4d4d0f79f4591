import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS, type Instant } from '../../domain/time/time-range';

/** Updates each minute and on return to the foreground, for texts such as "yesterday". */
export function useCurrentTime(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setNow(Date.now());
    const timer = setInterval(updateTime, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
