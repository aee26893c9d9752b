import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly name: IconName;
  readonly size?: number;
}

export function IconTile({ name, size = 32 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28 },
        { backgroundColor: colors.accentContainer },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.6)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
