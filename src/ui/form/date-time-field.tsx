import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import {
  createWallClock,
  getWallClockDate,
  getWallClockTime,
  toLocalDate,
} from '../../domain/time/local-date';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../button';
import { Sheet } from '../overlay/sheet';
import { spacing } from '../theme';
import type { ValueFieldProps } from './field-frame';
import { PickerButton } from './picker-button';

/** `value` is a LocalDate or a LocalTime, depending on `mode`, or '' while none is chosen. */
export interface DateTimeFieldProps extends ValueFieldProps<string> {
  mode: 'date' | 'time';
  /** Lets the user return to ''. */
  isOptional?: boolean;
}

export function DateTimeField({
  mode,
  isOptional,
  value,
  onChange,
  label,
  hint,
  error,
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The pickers work on wall-clock values in UTC, so the device's own zone has no effect.
  const today = toLocalDate(Date.now(), formatter.timeZone);
  const wallClock =
    mode === 'date' ? createWallClock(value || today) : createWallClock(today, value || '12:00');
  const toFieldValue = mode === 'date' ? getWallClockDate : getWallClockTime;
  const pickerProps = {
    mode,
    value: new Date(wallClock),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date): void => onChange(toFieldValue(date.getTime())),
  };

  const openPicker = (): void => {
    if (Platform.OS !== 'android') return setIsSheetOpen(true);
    DateTimePickerAndroid.open({
      ...pickerProps,
      // The default is the phone's setting, which can differ from the notation in the field.
      is24Hour: formatter.formatLocalTime('13:00').startsWith('13'),
      neutralButton: isOptional ? { label: t('common.remove') } : undefined,
      onNeutralButtonPress: () => onChange(''),
    });
  };
  const closeSheet = (finalValue: string): void => {
    onChange(finalValue);
    setIsSheetOpen(false);
  };

  const formatValue = mode === 'date' ? formatter.formatLocalDate : formatter.formatLocalTime;
  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        text={value ? formatValue(value) : t('form.choose')}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={openPicker}
      />
      {isSheetOpen && (
        <Sheet title={label} onDismiss={() => setIsSheetOpen(false)}>
          <ScrollView contentContainerStyle={styles.sheet}>
            <DateTimePicker
              {...pickerProps}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale={formatter.locale}
              style={styles.picker}
            />
            <Button label={t('common.done')} onPress={() => closeSheet(toFieldValue(wallClock))} />
            {isOptional && (
              <Button label={t('common.remove')} variant="text" onPress={() => closeSheet('')} />
            )}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  picker: { alignSelf: 'center' },
});
