import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { screenStyles } from './Screen';

interface SearchFieldProps {
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly autoFocus?: boolean;
}

/** Sits between a screen's header and its list. */
export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[screenStyles.column, styles.container]}>
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <Icon name="magnify" size={20} color="secondaryText" />
        <AppTextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t('common.clearText')}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
  },
});
