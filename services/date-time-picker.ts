/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  readonly title: string;
  readonly mode: 'date' | 'time';
  readonly value: Date;
  readonly minimumDate?: Date;
  readonly maximumDate?: Date;
  readonly onConfirm: (value: Date) => void;
  readonly onCancel: () => void;
}
