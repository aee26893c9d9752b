import { useEffect, useState } from 'react';

import { getMinuteOfDay } from '@/utils/calendars/wall-clock';

import { useForegroundEffect } from '../use-foreground-effect';
import { useServices } from '../use-services';

const UPDATE_INTERVAL_MILLISECONDS = 30_000;

/** Wall-clock minutes since midnight. */
export function useCurrentMinute(): number {
  const { getCurrentTime } = useServices();
  const [minute, setMinute] = useState(() => getMinuteOfDay(getCurrentTime()));

  useForegroundEffect(() => setMinute(getMinuteOfDay(getCurrentTime())));
  useEffect(() => {
    const timer = setInterval(
      () => setMinute(getMinuteOfDay(getCurrentTime())),
      UPDATE_INTERVAL_MILLISECONDS,
    );
    return () => clearInterval(timer);
  }, [getCurrentTime]);

  return minute;
}
