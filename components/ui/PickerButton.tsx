import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/services/date-time-picker';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PickerButtonProps extends Omit<DateTimePickerProps, 'onCancel'> {
  /** `value`, formatted. */
  readonly text: string;
}

/** Shows a date or a time, and opens the system's picker for it. */
export function PickerButton({ text, onConfirm, ...pickerProps }: PickerButtonProps): ReactElement {
  const { colors } = useTheme();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${pickerProps.title}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.target}
      >
        <View style={[styles.field, { backgroundColor: colors.control }]}>
          <AppText weight="medium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {text}
          </AppText>
        </View>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onConfirm(value);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  field: { paddingHorizontal: SPACING.sm + 2, paddingVertical: 6, borderRadius: RADII.control },
});
