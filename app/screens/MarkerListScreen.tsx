import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkerList } from '@/components/markers/MarkerList';
import { NoMarkersState } from '@/components/markers/NoMarkersState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMarkerTypes } from '@/hooks/markers/use-marker-types';

export function MarkerListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markers = useMarkerTypes();
  return (
    <Screen>
      <ScreenHeader
        kind="tab"
        title={t('markers.title')}
        actions={
          <>
            {markers && markers.length > 1 && (
              <IconButton
                icon="swap-vertical"
                label={t('markers.order.title')}
                onPress={() => navigation.navigate('MarkerOrder')}
              />
            )}
            <IconButton
              icon="plus"
              label={t('markers.newMarker')}
              onPress={() => navigation.navigate('MarkerForm', {})}
            />
          </>
        }
      />
      {markers && (markers.length > 0 ? <MarkerList markers={markers} /> : <NoMarkersState />)}
    </Screen>
  );
}
