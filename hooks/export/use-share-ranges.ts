import { useTranslation } from 'react-i18next';

import { SUPPORTED_DATES } from '@/constants/dates';
import { listMarksOfMarker } from '@/lib/database/mark-repository';
import { showSnackbar } from '@/stores/snackbar-store';
import type { MarkerType } from '@/types/markers';
import { buildIcs, listEventRanges } from '@/utils/export/build-ics';
import { toFileBaseName } from '@/utils/export/file-name';

import { useDatabase } from '../use-database';
import { useExclusiveMutation } from '../use-exclusive-mutation';
import { useServices } from '../use-services';

interface RangeSharing {
  readonly shareRanges: () => void;
  readonly isSharing: boolean;
}

export function useShareRanges(marker: MarkerType, year: number): RangeSharing {
  const { t } = useTranslation();
  const { fileExchange, getCurrentTime } = useServices();
  const database = useDatabase();
  const { id, name } = marker;

  const { mutate, isPending } = useExclusiveMutation({
    mutationFn: async () => {
      const marks = await listMarksOfMarker(database, id, SUPPORTED_DATES);
      const ranges = listEventRanges(marks, year);
      if (ranges.length === 0) return showSnackbar(t('print.ics.noRanges', { year }));
      await fileExchange.shareFile({
        baseName: toFileBaseName(`${name} ${year}`),
        type: 'ics',
        text: buildIcs({
          markerTypeId: id,
          ranges,
          getTitle: ({ isHalfDay }) => (isHalfDay ? t('print.ics.halfDayTitle', { name }) : name),
          createdAt: getCurrentTime(),
        }),
      });
    },
    meta: { errorMessageKey: 'print.ics.failed' },
  });
  return { shareRanges: mutate, isSharing: isPending };
}
