import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import type { DialogExitProps } from '@/hooks/use-dialog-exit';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Button } from './Button';

interface DialogProps extends DialogExitProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
  /** `Button`s, laid out in a row under the content. Cancel by default. */
  readonly actions?: ReactNode;
}

/** Open for as long as it is mounted. iOS needs it mounted inside the screen that opens it. */
export function Dialog({
  title,
  onClose,
  children,
  actions,
  ...exitProps
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      {...exitProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top + SPACING.md, paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <AppText role="heading" variant="header" style={styles.title}>
            {title}
          </AppText>
          {children}
          <View style={styles.actions}>
            {actions ?? (
              <Button
                variant="neutral"
                label={t('common.cancel')}
                onPress={onClose}
                style={dialogStyles.action}
              />
            )}
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const dialogStyles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '40%' },
  /** Lines `ListRow`s up with the title. */
  rows: { flexGrow: 0, paddingHorizontal: SPACING.xl - 14 },
  text: { flexGrow: 0, paddingHorizontal: SPACING.xl },
});

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  dialog: { width: '100%', maxWidth: 380, maxHeight: '100%', borderRadius: RADII.sheet },
  title: { padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.lg },
});
