import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ValueFieldProps } from './field-frame';
import { PickerButton } from './picker-button';
import { SelectSheet, type Option } from './select-sheet';

interface SelectFieldProps<Value> extends ValueFieldProps<Value> {
  options: Option<Value>[];
  disabled?: boolean;
}

export function SelectField<Value>({
  label,
  hint,
  error,
  disabled,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        disabled={disabled}
        text={selected?.label ?? t('form.choose')}
        leading={selected?.leading}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
