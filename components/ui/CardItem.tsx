import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Separator } from './Separator';

interface CardItemProps {
  readonly index: number;
  readonly itemCount: number;
  readonly children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `Section`. */
export function CardItem({ index, itemCount, children }: CardItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
