import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';

export function CalendarDot({ color }: { readonly color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: RADII.round },
});
