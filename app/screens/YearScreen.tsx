import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeDialog } from '@/components/selection/RangeDialog';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { Screen } from '@/components/ui/Screen';
import { WeekPane } from '@/components/week/WeekPane';
import { YearPane } from '@/components/year/YearPane';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useTheme } from '@/hooks/use-theme';

export function YearScreen(): ReactElement {
  const { colors } = useTheme();
  const { isSplit, isShort } = useLayoutMode();
  const [isGridScrollable, setIsGridScrollable] = useState(false);
  // The bar remounts on rotation, so the dialog that it opens is mounted here.
  const [isRangeDialogOpen, setIsRangeDialogOpen] = useState(false);
  const selectionBar = (
    <SelectionBar
      isGridScrollable={isGridScrollable}
      onTitlePress={() => setIsRangeDialogOpen(true)}
    />
  );

  return (
    <Screen background="background" hasSnackbar={false}>
      <View style={styles.panes}>
        <View style={styles.year}>
          <YearPane onScrollableChange={setIsGridScrollable} />
          {!isShort && selectionBar}
        </View>
        {isSplit && (
          <View style={[styles.week, { borderColor: colors.separator }]}>
            <WeekPane />
          </View>
        )}
      </View>
      {isShort && selectionBar}
      {isRangeDialogOpen && <RangeDialog onClose={() => setIsRangeDialogOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  year: { flex: 55 },
  week: { flex: 45, borderLeftWidth: StyleSheet.hairlineWidth },
});
