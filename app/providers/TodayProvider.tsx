import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useServices } from '@/hooks/use-services';
import { TodayContext } from '@/hooks/use-today';
import { addDays, getLocalDate, toLocalTime } from '@/utils/dates/iso-date';

export function TodayProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { getCurrentTime } = useServices();
  const [checkedAt, setCheckedAt] = useState(getCurrentTime);
  const today = getLocalDate(checkedAt);

  useForegroundEffect(() => setCheckedAt(getCurrentTime()));
  useEffect(() => {
    const nextMidnight = toLocalTime(addDays(today, 1));
    const delay = nextMidnight.getTime() - checkedAt.getTime();
    const timer = setTimeout(() => setCheckedAt(getCurrentTime()), delay);
    return () => clearTimeout(timer);
  }, [today, checkedAt, getCurrentTime]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
