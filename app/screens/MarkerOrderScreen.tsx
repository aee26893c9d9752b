import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { MarkerOrderRow } from '@/components/markers/MarkerOrderRow';
import { AppText } from '@/components/ui/AppText';
import { CardItem } from '@/components/ui/CardItem';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/theme';
import { useMoveMarker } from '@/hooks/markers/use-marker-actions';
import { useMarkerTypes } from '@/hooks/markers/use-marker-types';

export function MarkerOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const markers = useMarkerTypes() ?? [];
  const moveMarker = useMoveMarker();
  return (
    <Screen>
      <ScreenHeader kind="pushed" title={t('markers.order.title')} />
      <FlatList
        data={markers}
        renderItem={({ item, index }) => (
          <CardItem index={index} itemCount={markers.length}>
            <MarkerOrderRow
              marker={item}
              index={index}
              markerCount={markers.length}
              onMove={(offset) => moveMarker(item.id, offset)}
            />
          </CardItem>
        )}
        ListHeaderComponent={
          <AppText color="secondaryText" style={styles.hint}>
            {t('markers.order.hint')}
          </AppText>
        }
        contentContainerStyle={screenStyles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
