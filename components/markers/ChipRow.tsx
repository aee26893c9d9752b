import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

/** One scrolling row whose height does not depend on its content. */
export function ChipRow({ children }: { readonly children?: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { height: MIN_TOUCH_SIZE, flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
