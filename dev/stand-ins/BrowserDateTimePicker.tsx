import { Dialog } from '@/components/ui/Dialog';
import { DialogActions } from '@/components/ui/DialogActions';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { format, parse } from 'date-fns';
import { useRef, type ReactElement } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time field, in the app's dialog. */
export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const formatLimit = (limit?: Date): string | undefined =>
    limit && mode === 'date' ? format(limit, INPUT_FORMATS.date) : undefined;

  function confirmValue(): void {
    const input = inputRef.current;
    if (input?.reportValidity()) onConfirm(parse(input.value, INPUT_FORMATS[mode], value));
  }

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={<DialogActions onCancel={onCancel} onDone={confirmValue} />}
    >
      <input
        ref={inputRef}
        required
        data-testid="picker-input"
        aria-label={title}
        type={mode}
        defaultValue={format(value, INPUT_FORMATS[mode])}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        style={{
          margin: `${SPACING.sm}px ${SPACING.lg}px 0`,
          padding: SPACING.lg,
          border: 'none',
          borderRadius: RADII.card,
          outlineColor: colors.accent,
          background: colors.control,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: FONTS.medium,
          fontSize: 20,
        }}
      />
    </Dialog>
  );
}
