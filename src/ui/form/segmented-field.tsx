import type { ReactElement } from 'react';

import { FieldFrame, type ValueFieldProps } from './field-frame';
import { SegmentedControl } from './segmented-control';
import type { Option } from './select-sheet';

interface SegmentedFieldProps<Value> extends ValueFieldProps<Value> {
  options: Option<Value>[];
}

/** A segmented control with a visible label. */
export function SegmentedField<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
