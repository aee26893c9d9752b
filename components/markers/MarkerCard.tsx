import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';

import { MarkerSwatch } from './MarkerSwatch';
import { StatisticsPanel, type StatisticsPanelProps } from './StatisticsPanel';

export function MarkerCard({ marker, summary, year }: StatisticsPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('MarkerDetail', { markerTypeId: marker.id })}>
        <ListRow
          hasChevron
          title={marker.name}
          subtitle={t(`markers.styles.${marker.style}`)}
          leading={<MarkerSwatch marker={marker} size={26} />}
        />
        <StatisticsPanel marker={marker} summary={summary} year={year} />
      </Touchable>
    </Card>
  );
}
