import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LegendEntry, PaperSize, PlannerPage } from '@/types/print';
import { buildPlannerPage } from '@/utils/print/planner-page';

import { useMarkerSummaries } from '../markers/use-marker-summaries';
import { useMarkerTypes } from '../markers/use-marker-types';
import { useYearNotes } from '../notes/use-notes';
import { useDateFormatter } from '../use-locale';
import { useYearCells } from '../year/use-year-cells';

/** The markers that have days in `year`, with the counts that the Year screen's legend shows. */
function useLegend(year: number): readonly LegendEntry[] | undefined {
  const { t } = useTranslation();
  const markers = useMarkerTypes();
  const summaries = useMarkerSummaries(year);

  return useMemo(() => {
    if (!markers || !summaries) return undefined;
    return markers.flatMap((marker) => {
      const summary = summaries.get(marker.id);
      if (!summary?.marks.length) return [];
      const { statistics, yearlyUsage: usage } = summary;
      const countText = usage
        ? t('print.limitUsage', { used: usage.taken + usage.planned, count: usage.allowed })
        : t('common.dayCount', { count: statistics.dayCount });
      return [{ marker, countText }];
    });
  }, [markers, summaries, t]);
}

/** Undefined while loading. */
export function usePlannerPage(
  year: number,
  paperSize: PaperSize,
  includesNotes: boolean,
): PlannerPage | undefined {
  const dateFormatter = useDateFormatter();
  const cells = useYearCells(year);
  const legend = useLegend(year);
  const yearNotes = useYearNotes(year);

  return useMemo(() => {
    if (!cells || !legend || !yearNotes) return undefined;
    const notes = includesNotes ? yearNotes : [];
    return buildPlannerPage({ year, cells, legend, notes, paperSize, dateFormatter });
  }, [year, cells, legend, yearNotes, includesNotes, paperSize, dateFormatter]);
}
