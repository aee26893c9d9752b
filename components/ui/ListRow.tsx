import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { ColorToken } from '@/types/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  readonly title: string;
  readonly titleColor?: ColorToken;
  readonly subtitle?: string;
  readonly value?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  readonly onPress?: () => void;
  readonly disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondaryText" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="secondaryText" />}
    </>
  );

  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  value: { maxWidth: '55%', textAlign: 'right' },
});
