import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { screenStyles } from './Screen';

interface ScreenHeaderProps {
  readonly title: string;
  /** `tab` has a large title, `pushed` a back button, and `modal` a close button. */
  readonly kind: 'tab' | 'pushed' | 'modal';
  readonly actions?: ReactNode;
}

export function ScreenHeader({ title, kind, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[screenStyles.column, styles.header]}>
      {kind === 'pushed' && (
        <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <AppText
        role="heading"
        variant={kind === 'tab' ? 'title' : 'header'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.title, kind !== 'pushed' && styles.leadingTitle]}
      >
        {title}
      </AppText>
      {actions}
      {kind === 'modal' && (
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: SPACING.md },
});
