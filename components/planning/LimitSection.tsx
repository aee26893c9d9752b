import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCarryOversOfMarker } from '@/hooks/planning/use-carry-overs';
import type { MarkerType } from '@/types/markers';
import { hasWorkingDayLimit } from '@/utils/planning/working-days';
import { getCarryOverDayCount } from '@/utils/planning/yearly-limit';

interface LimitSectionProps {
  readonly marker: MarkerType;
  readonly year: number;
}

/** Renders nothing for a marker without a limit. */
export function LimitSection({ marker, year }: LimitSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: markerTypeId, limit } = marker;
  const carryOverDayCount = getCarryOverDayCount(useCarryOversOfMarker(markerTypeId) ?? [], year);
  if (!limit) return null;

  const count = limit.dayCount;
  const title =
    limit.kind === 'rolling'
      ? t('planning.limit.rollingSummary', { count, windowDayCount: limit.windowDayCount })
      : t(`planning.limit.yearlySummary.${limit.counting}`, { count });
  return (
    <Section>
      <ListRow
        hasChevron
        title={title}
        subtitle={
          limit.kind === 'yearly'
            ? t('planning.limit.carryOverSummary', { count: carryOverDayCount, year })
            : undefined
        }
        leading={<IconTile name="gauge" />}
        onPress={() => navigation.navigate('MarkerForm', { markerTypeId })}
      />
      {hasWorkingDayLimit(marker) && (
        <ListRow
          hasChevron
          title={t('planning.longBreaks.title')}
          subtitle={t('planning.longBreaks.hint')}
          leading={<IconTile name="beach" />}
          onPress={() => navigation.navigate('LongBreaks', { markerTypeId })}
        />
      )}
    </Section>
  );
}
