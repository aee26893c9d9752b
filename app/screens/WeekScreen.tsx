import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { WeekPane } from '@/components/week/WeekPane';

export function WeekScreen(): ReactElement {
  return (
    <Screen background="background">
      <WeekPane hasPermissionBanner />
    </Screen>
  );
}
