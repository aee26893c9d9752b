import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LongBreakList } from '@/components/planning/LongBreakList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { YearStepper } from '@/components/ui/YearStepper';
import { useRouteMarker } from '@/hooks/markers/use-route-marker';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import type { MarkersStackParams } from '@/types/navigation';
import { hasWorkingDayLimit } from '@/utils/planning/working-days';

export function LongBreaksScreen({
  route,
}: NativeStackScreenProps<MarkersStackParams, 'LongBreaks'>): ReactElement {
  const { t } = useTranslation();
  const marker = useRouteMarker(route.params.markerTypeId, hasWorkingDayLimit);
  const year = useVisibleYear();
  return (
    <Screen>
      <ScreenHeader
        kind="pushed"
        title={t('planning.longBreaks.title')}
        actions={<YearStepper />}
      />
      {marker?.limit?.kind === 'yearly' && (
        <LongBreakList marker={marker} limit={marker.limit} year={year} />
      )}
    </Screen>
  );
}
