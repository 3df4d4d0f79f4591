import { useState, type ReactElement } from 'react';

import { TextField, type TextFieldProps } from './text-field';

interface OverlayTextFieldProps extends Omit<TextFieldProps, 'value'> {
  initialValue: string;
}

/**
 * A text field for a dialog or a sheet. It holds its own text: props pass through a phone's portal
 * one render late, so a `value` from outside would undo each keystroke and move the cursor.
 */
export function OverlayTextField({
  initialValue,
  onChange,
  ...props
}: OverlayTextFieldProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const updateText = (newText: string): void => {
    setText(newText);
    onChange(newText);
  };
  return <TextField {...props} value={text} onChange={updateText} />;
}
