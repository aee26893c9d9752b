import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { MarkerSwatch } from '@/components/markers/MarkerSwatch';
import { Chip } from '@/components/ui/Chip';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { MarkerType } from '@/types/markers';

interface ClearChipProps {
  /** The markers that occur in the selection. */
  readonly markers: readonly MarkerType[];
  /** Null stands for all of them. */
  readonly onClear: (marker: MarkerType | null) => void;
}

/** Asks which marker to remove, unless there is only one. */
export function ClearChip({ markers, onClear }: ClearChipProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const onlyMarker = markers.length === 1 ? markers[0] : undefined;

  function clearMarker(marker: MarkerType | null): void {
    setIsChoosing(false);
    onClear(marker);
  }

  return (
    <>
      <Chip
        label={t('planning.clear.action')}
        leading={<Icon name="eraser" size={18} color="secondaryText" />}
        onPress={() => (onlyMarker ? onClear(onlyMarker) : setIsChoosing(true))}
      />
      {isChoosing && (
        <Dialog title={t('planning.clear.title')} onClose={() => setIsChoosing(false)}>
          <ScrollView style={dialogStyles.rows}>
            <ListRow
              title={t('planning.clear.allMarkers')}
              leading={<Icon name="eraser" size={22} color="secondaryText" />}
              onPress={() => clearMarker(null)}
            />
            {markers.map((marker) => (
              <ListRow
                key={marker.id}
                title={marker.name}
                leading={<MarkerSwatch marker={marker} size={22} />}
                onPress={() => clearMarker(marker)}
              />
            ))}
          </ScrollView>
        </Dialog>
      )}
    </>
  );
}
