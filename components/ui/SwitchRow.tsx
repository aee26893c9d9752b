import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}
