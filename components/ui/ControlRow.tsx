import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

interface ControlRowProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A title with a wide control, which moves under the title when both do not fit on one line. */
export function ControlRow({ title, children }: ControlRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="row" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { paddingVertical: SPACING.sm },
});
