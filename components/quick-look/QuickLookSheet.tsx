import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useTheme } from '@/hooks/use-theme';
import { dismissSnackbar } from '@/stores/snackbar-store';
import { closeQuickLook, useViewStore } from '@/stores/view-store';
import type { IsoDate } from '@/types/dates';

import { QuickLookContent } from './QuickLookContent';

// The height is fixed, so the day buttons stay under the finger while the user steps through days.
const MAX_HEIGHT = 480;
const MAX_WIDTH = 560;
// The default spring keeps the backdrop over the grid long after the sheet has left the screen.
const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };

export function QuickLookSheet(): ReactElement | null {
  const date = useViewStore((state) => state.quickLookDate);
  return date === null ? null : <OpenSheet date={date} />;
}

function OpenSheet({ date }: { readonly date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = useCallback(() => sheetRef.current?.close(), []);
  useBackButton(closeSheet);
  // An earlier Undo would look like the sheet's own.
  useEffect(dismissSnackbar, []);

  const height = Math.min(MAX_HEIGHT + insets.bottom, window.height - insets.top - SPACING.lg);
  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={[height]}
      enableDynamicSizing={false}
      animationConfigs={SLIDE}
      enablePanDownToClose
      onClose={closeQuickLook}
      // By default the whole sheet is one accessibility element, which hides its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, (window.width - MAX_WIDTH) / 2) }}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={(props) => (
        <BottomSheetBackdrop
          {...props}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          opacity={1}
          accessibilityLabel={t('common.close')}
          accessibilityHint=""
          style={[props.style, { backgroundColor: colors.scrim }]}
        />
      )}
    >
      <View
        testID="quick-look"
        onAccessibilityEscape={closeSheet}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <View style={[styles.handle, { backgroundColor: colors.switchTrack }]} />
        <QuickLookContent date={date} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.round,
  },
});
