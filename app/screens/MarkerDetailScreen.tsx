import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareRangesButton } from '@/components/export/ShareRangesButton';
import { MarkerDetail } from '@/components/markers/MarkerDetail';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRouteMarker } from '@/hooks/markers/use-route-marker';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import type { MarkersStackParams } from '@/types/navigation';

export function MarkerDetailScreen({
  route,
}: NativeStackScreenProps<MarkersStackParams, 'MarkerDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { markerTypeId } = route.params;
  const marker = useRouteMarker(markerTypeId);
  const year = useVisibleYear();
  return (
    <Screen>
      <ScreenHeader
        kind="pushed"
        title={marker?.name ?? ''}
        actions={
          marker && (
            <>
              <ShareRangesButton marker={marker} year={year} />
              <IconButton
                icon="pencil-outline"
                label={t('markers.editMarker')}
                onPress={() => navigation.navigate('MarkerForm', { markerTypeId })}
              />
            </>
          )
        }
      />
      {marker && <MarkerDetail marker={marker} year={year} />}
    </Screen>
  );
}
