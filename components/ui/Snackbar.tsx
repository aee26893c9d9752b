import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useIsSnackbarPersistent } from '@/hooks/use-snackbar-timeout';
import { useTheme } from '@/hooks/use-theme';
import {
  dismissSnackbar,
  registerSnackbarHost,
  useSnackbarStore,
  type SnackbarMessage,
} from '@/stores/snackbar-store';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

/**
 * Shows the current message at an edge of its parent. Each screen mounts one, because on iOS a
 * modal screen covers everything that the root draws.
 */
export function Snackbar({
  edge = 'bottom',
}: {
  readonly edge?: 'top' | 'bottom';
}): ReactElement | null {
  const hostId = useId();
  useFocusEffect(useCallback(() => registerSnackbarHost(hostId), [hostId]));
  const message = useSnackbarStore((state) =>
    state.hostIds.at(-1) === hostId ? state.message : null,
  );
  return (
    message && (
      <View style={[styles.anchor, styles[edge]]}>
        <SnackbarContent message={message} />
      </View>
    )
  );
}

function SnackbarContent({ message }: { readonly message: SnackbarMessage }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { screenReader } = useServices();
  const isPersistent = useIsSnackbarPersistent();
  const text = message.kind === 'error' ? t(message.messageKey) : message.text;
  const onUndo = message.kind === 'info' ? message.onUndo : undefined;

  useEffect(() => screenReader.announce(text), [screenReader, message, text]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[
        styles.snackbar,
        { backgroundColor: colors.inverseSurface, boxShadow: `0 4px 14px ${colors.shadow}` },
      ]}
    >
      <AppText color="onInverseSurface" style={styles.text}>
        {text}
      </AppText>
      {onUndo && (
        <TextButton
          label={t('common.undo')}
          color="inverseAccent"
          onPress={() => {
            dismissSnackbar();
            onUndo();
          }}
        />
      )}
      {isPersistent && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color="inverseAccent"
          onPress={dismissSnackbar}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  top: { top: SPACING.xs },
  bottom: { bottom: SPACING.sm },
  snackbar: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md, fontSize: 14, lineHeight: 20 },
});
