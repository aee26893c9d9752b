import type { ReactElement } from 'react';

import { ControlRow } from '@/components/ui/ControlRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SingleChoiceProps } from '@/components/ui/option';

export function SegmentedRow<Value>(props: SingleChoiceProps<Value>): ReactElement {
  return (
    <ControlRow title={props.title}>
      <SegmentedControl {...props} />
    </ControlRow>
  );
}
