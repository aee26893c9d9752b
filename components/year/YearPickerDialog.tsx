import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_YEAR, MIN_YEAR } from '@/constants/dates';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { showYear } from '@/stores/view-store';
import { toSupportedYear, getYear } from '@/utils/dates/iso-date';

const YEARS_PER_PAGE = 12;
const LAST_PAGE_START = MAX_YEAR - YEARS_PER_PAGE + 1;

interface YearPickerDialogProps {
  readonly year: number;
  readonly onClose: () => void;
}

export function YearPickerDialog({ year, onClose }: YearPickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentYear = getYear(useToday());
  const [pageStart, setPageStart] = useState(year - YEARS_PER_PAGE / 2 + 1);
  const firstYear = Math.min(toSupportedYear(pageStart), LAST_PAGE_START);
  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index);

  return (
    <Dialog title={t('year.chooseYear')} onClose={onClose}>
      <ScrollView style={styles.scrollView}>
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('year.earlierYears')}
            disabled={firstYear === MIN_YEAR}
            onPress={() => setPageStart(firstYear - YEARS_PER_PAGE)}
          />
          <AppText weight="medium" color="secondaryText">
            {firstYear} – {years.at(-1)}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('year.laterYears')}
            disabled={firstYear === LAST_PAGE_START}
            onPress={() => setPageStart(firstYear + YEARS_PER_PAGE)}
          />
        </View>
        <View role="radiogroup" style={styles.years}>
          {years.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === year}
              onPress={() => {
                onClose();
                showYear(option);
              }}
              style={[
                styles.year,
                option === currentYear && { backgroundColor: colors.accentContainer },
                option === year && { backgroundColor: colors.accent },
              ]}
            >
              <AppText
                variant="row"
                color={option === year ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, paddingHorizontal: SPACING.lg },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  years: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  year: {
    width: '25%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
