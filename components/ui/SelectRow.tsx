import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ListRow } from './ListRow';
import { OptionDialog } from './OptionDialog';
import type { SingleChoiceProps } from './option';

interface SelectRowProps<Value> extends SingleChoiceProps<Value> {
  readonly disabled?: boolean;
}

export function SelectRow<Value>({ disabled, ...choice }: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        title={choice.title}
        value={choice.options.find((option) => option.value === choice.value)?.label}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <OptionDialog {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
