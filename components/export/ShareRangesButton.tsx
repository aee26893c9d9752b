import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useShareRanges } from '@/hooks/export/use-share-ranges';
import type { MarkerType } from '@/types/markers';

interface ShareRangesButtonProps {
  readonly marker: MarkerType;
  readonly year: number;
}

/** Shares the ranges of `marker` in `year` as an .ics file. */
export function ShareRangesButton({ marker, year }: ShareRangesButtonProps): ReactElement {
  const { t } = useTranslation();
  const { shareRanges, isSharing } = useShareRanges(marker, year);
  return (
    <IconButton
      icon="export-variant"
      label={t('print.ics.share')}
      disabled={isSharing}
      onPress={() => shareRanges()}
    />
  );
}
