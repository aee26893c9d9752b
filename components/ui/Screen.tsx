import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useTheme } from '@/hooks/use-theme';

import { Snackbar } from './Snackbar';

interface ScreenProps {
  readonly background?: 'background' | 'groupedBackground';
  /** False when the screen positions a `Snackbar` itself. */
  readonly hasSnackbar?: boolean;
  readonly children: ReactNode;
}

/** The tab bar takes the inset of the edge that it sits on. */
function useSafeAreaEdges(): Edge[] {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const { isShort } = useLayoutMode();
  if (!isInTabs) return ['top', 'right', 'bottom', 'left'];
  return isShort ? ['top', 'right', 'bottom'] : ['top', 'right', 'left'];
}

export function Screen({
  background = 'groupedBackground',
  hasSnackbar = true,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const edges = useSafeAreaEdges();
  return (
    <SafeAreaView edges={edges} style={[styles.fill, { backgroundColor: colors[background] }]}>
      <View style={styles.fill}>
        {children}
        {hasSnackbar && <Snackbar />}
      </View>
    </SafeAreaView>
  );
}

export const screenStyles = StyleSheet.create({
  /** Centers a header or a field over the content on a wide window. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  /** The `contentContainerStyle` of a screen's scroll view or list. */
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
  /** Spaces the `Section`s of a scroll view. */
  sections: { gap: SPACING.lg },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
