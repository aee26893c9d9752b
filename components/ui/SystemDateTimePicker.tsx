import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { useDateFormatter } from '@/hooks/use-locale';
import { useWeekStart } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/services/date-time-picker';

import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

/** Android's picker is a dialog of its own. */
function AndroidDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { uses24HourClock } = useDateFormatter();
  const weekStart = useWeekStart();
  // The native dialog reopens whenever a prop changes, so it keeps those of the first render.
  const [picker] = useState(() => (
    <NativeDateTimePicker
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      is24Hour={uses24HourClock}
      firstDayOfWeek={weekStart}
      onValueChange={(_event, value) => props.onConfirm(value)}
      onDismiss={props.onCancel}
    />
  ));
  return picker;
}

/** iOS's picker is a plain view, so the app supplies the dialog. */
function IosDateTimePicker({
  title,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { locale } = useDateFormatter();
  const [draftValue, setDraftValue] = useState(pickerProps.value);
  const isDate = pickerProps.mode === 'date';
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={<DialogActions onCancel={onCancel} onDone={() => onConfirm(draftValue)} />}
    >
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <NativeDateTimePicker
          {...pickerProps}
          value={draftValue}
          display={isDate ? 'inline' : 'spinner'}
          // An explicit locale would override the device's 12- or 24-hour setting.
          locale={isDate ? locale : undefined}
          accentColor={colors.accent}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, value) => setDraftValue(value)}
        />
      </ScrollView>
    </Dialog>
  );
}

export const SystemDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { alignItems: 'center' },
});
