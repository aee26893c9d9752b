import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/date-time-picker';

export function TestDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <TextInput testID="picker-input" onChangeText={(text) => onConfirm(new Date(text))} />;
}

/** Confirms `value` in the open picker. */
export function pickDateTime(value: Date) {
  fireEvent.changeText(screen.getByTestId('picker-input'), value.toISOString());
}
