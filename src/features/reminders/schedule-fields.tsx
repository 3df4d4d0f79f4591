import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DAYS_PER_WEEK,
  FREQUENCIES,
  LAST_DAY_OF_MONTH,
  SHORTEST_MONTH_DAYS,
  type Schedule,
} from '../../domain/reminders/reminder';
import { useFormatter } from '../../i18n/formatter-context';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormField } from '../../ui/form/form-field';
import { SegmentedControl } from '../../ui/form/segmented-control';
import { SelectField } from '../../ui/form/select-field';
import { formatWeekday } from './describe-schedule';

export interface ReminderFormValues extends Schedule {
  enabled: boolean;
  appliesToOtherMeters: boolean;
}

export function ScheduleFields({
  control,
}: {
  control: Control<ReminderFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const frequency = useWatch({ control, name: 'frequency' });

  const frequencyOptions = FREQUENCIES.map((value) => ({
    value,
    label: t(`reminders.frequency.${value}`),
  }));
  const weekdayOptions = range(1, DAYS_PER_WEEK + 1).map((weekday) => ({
    value: weekday,
    label: formatWeekday(formatter, weekday),
  }));
  const dayOptions = [
    { value: LAST_DAY_OF_MONTH, label: t('reminders.lastDay') },
    ...range(1, LAST_DAY_OF_MONTH).map((day) => ({
      value: day,
      label: t('reminders.day', { day }),
    })),
  ];
  return (
    <>
      <FormField
        control={control}
        name="frequency"
        render={({ value, onChange }) => (
          <SegmentedControl
            label={t('reminders.frequencyLabel')}
            options={frequencyOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {frequency === 'weekly' && (
        <FormField
          control={control}
          name="weekday"
          render={(field) => (
            <SelectField {...field} label={t('reminders.weekday')} options={weekdayOptions} />
          )}
        />
      )}
      {frequency === 'monthly' && (
        <FormField
          control={control}
          name="dayOfMonth"
          render={(field) => (
            <SelectField
              {...field}
              label={t('reminders.dayOfMonth')}
              hint={field.value > SHORTEST_MONTH_DAYS ? t('reminders.shortMonthHint') : undefined}
              options={dayOptions}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="time"
        render={(field) => <DateTimeField {...field} mode="time" label={t('form.time')} />}
      />
    </>
  );
}
