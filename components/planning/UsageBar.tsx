import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface UsageBarProps {
  readonly allowed: number;
  readonly segments: readonly { readonly dayCount: number; readonly color: string }[];
}

/** Draws figures that the text beside it states. Days beyond `allowed` are drawn as a warning. */
export function UsageBar({ allowed, segments }: UsageBarProps): ReactElement {
  const { colors } = useTheme();
  const used = segments.reduce((sum, { dayCount }) => sum + dayCount, 0);
  const toWidth = (dayCount: number): `${number}%` =>
    `${(100 * dayCount) / Math.max(allowed, used)}%`;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.control }]}>
      {segments.map(({ dayCount, color }, index) => (
        <View key={index} style={{ width: toWidth(dayCount), backgroundColor: color }} />
      ))}
      {used > allowed && (
        <View
          style={[
            styles.excess,
            { width: toWidth(used - allowed), backgroundColor: colors.danger },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', borderRadius: RADII.round, overflow: 'hidden' },
  excess: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
