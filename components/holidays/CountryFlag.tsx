import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getFlagEmoji } from '@/utils/holidays/countries';

/** Decorative, and as wide as an `IconTile`. */
export function CountryFlag({ countryCode }: { readonly countryCode: string }): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={styles.flag}>
      {getFlagEmoji(countryCode)}
    </Text>
  );
}

const styles = StyleSheet.create({
  flag: { minWidth: 32, fontSize: 24, textAlign: 'center' },
});
