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

export function LimitSection({ marker, year }: LimitSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: markerTypeId, limit } = marker;
  const carryOverDayCount = getCarryOverDayCount(useCarryOversOfMarker(markerTypeId) ?? [], year);

  function describeLimit(): { title: string; subtitle?: string } {
    if (!limit) return { title: t('planning.limit.add'), subtitle: t('planning.limit.addHint') };
    const count = limit.dayCount;
    if (limit.kind === 'rolling') {
      const { windowDayCount } = limit;
      return { title: t('planning.limit.rollingSummary', { count, windowDayCount }) };
    }
    return {
      title: t(`planning.limit.yearlySummary.${limit.counting}`, { count }),
      subtitle: t('planning.limit.carryOverSummary', { count: carryOverDayCount, year }),
    };
  }

  return (
    <Section>
      <ListRow
        hasChevron
        {...describeLimit()}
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
