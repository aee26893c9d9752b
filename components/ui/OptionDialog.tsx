import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Dialog, dialogStyles } from './Dialog';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { SingleChoiceProps } from './option';

interface OptionDialogProps<Value> extends SingleChoiceProps<Value> {
  /** Also called after a choice. */
  readonly onClose: () => void;
}

export function OptionDialog<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionDialogProps<Value>): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      <ScrollView role="radiogroup" style={dialogStyles.rows}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            trailing={option.value === value && <Icon name="check" size={22} />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
}
