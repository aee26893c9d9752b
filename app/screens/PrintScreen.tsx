import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagePreview } from '@/components/print/PagePreview';
import { PrintActions } from '@/components/print/PrintActions';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/theme';
import { useYearNotes } from '@/hooks/notes/use-notes';
import { usePlannerPage } from '@/hooks/print/use-planner-page';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useLocale } from '@/hooks/use-locale';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import { PAPER_SIZES, selectPaper } from '@/utils/print/paper';

export function PrintScreen(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayoutMode();
  const year = useVisibleYear();
  const paper = selectPaper(useLocale().deviceLocale.regionCode);
  const paperSize = PAPER_SIZES[paper];
  const [includesNotes, setIncludesNotes] = useState(false);
  const page = usePlannerPage(year, paperSize, includesNotes);
  const noteCount = useYearNotes(year)?.length;
  const notesSubtitle =
    noteCount === 0 ? t('print.noNotes', { year }) : t('print.noteCount', { count: noteCount });

  return (
    <Screen>
      <ScreenHeader kind="modal" title={t('print.title', { year })} />
      <ScrollContent>
        <View style={[styles.content, isShort && styles.row]}>
          <View style={[styles.preview, isShort && styles.column]}>
            <PagePreview page={page} paperSize={paperSize} />
            <AppText variant="secondary" color="secondaryText" style={styles.caption}>
              {t(`print.paper.${paper}`)}
            </AppText>
          </View>
          <View style={[styles.content, isShort && styles.column]}>
            <Section footer={t('print.contents')}>
              <SwitchRow
                title={t('print.includeNotes')}
                subtitle={noteCount === undefined ? undefined : notesSubtitle}
                disabled={!noteCount}
                value={includesNotes}
                onChange={setIncludesNotes}
              />
            </Section>
            <PrintActions year={year} page={page} paperSize={paperSize} />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  preview: { gap: SPACING.sm, paddingTop: SPACING.xs },
  caption: { textAlign: 'center' },
});
