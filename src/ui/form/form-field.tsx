import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets the form focus its first invalid text field. */
  ref: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  render: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactElement;
}

/** Binds any field to a form: `render={(field) => <TextField {...field} label="…" />}`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return render({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    ref: field.ref,
  });
}
