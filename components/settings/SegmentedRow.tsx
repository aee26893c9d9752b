import type { ReactElement } from 'react';

import type { SingleChoiceProps } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { ControlRow } from '@/components/ui/ControlRow';

export function SegmentedRow<Value>(props: SingleChoiceProps<Value>): ReactElement {
  return (
    <ControlRow title={props.title}>
      <SegmentedControl {...props} />
    </ControlRow>
  );
}
