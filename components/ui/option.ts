import type { ReactNode } from 'react';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
}

export interface SingleChoiceProps<Value> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}
