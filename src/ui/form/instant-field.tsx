import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mixed, type MixedSchema } from 'yup';

import { EARLIEST_INSTANT } from '../../domain/field-schemas';
import {
  createWallClock,
  isLocalDate,
  isLocalTime,
  toLocalDate,
  toLocalTime,
} from '../../domain/time/local-date';
import { truncateToMinute, type Instant } from '../../domain/time/time-range';
import { toInstant } from '../../domain/time/time-zone';
import { useFormatter } from '../../i18n/formatter-context';
import { Row } from '../layout';
import { DateTimeField } from './date-time-field';
import type { ValueFieldProps } from './field-frame';

/**
 * The state of a date and a time field. `instant` is null while either is incomplete. It is kept
 * beside them because a local time is ambiguous in the hour that a clock change repeats.
 */
export interface InstantInput {
  date: string;
  time: string;
  instant: Instant | null;
}

export function createInstantInput(instant: Instant, timeZone: string): InstantInput {
  return {
    date: toLocalDate(instant, timeZone),
    time: toLocalTime(instant, timeZone),
    instant: truncateToMinute(instant),
  };
}

/** For inputs that `createPastInstantSchema` has validated. */
export function getRequiredInstant({ date, time, instant }: InstantInput): Instant {
  if (instant === null) throw new Error(`Required instant input "${date} ${time}" has no value`);
  return instant;
}

export function createPastInstantSchema(t: TFunction): MixedSchema<InstantInput> {
  return mixed<InstantInput>()
    .defined()
    .test('complete', t('form.dateTimeRequired'), ({ instant }) => instant !== null)
    .test(
      'recent',
      t('form.dateOutOfRange'),
      ({ instant }) => instant === null || instant >= EARLIEST_INSTANT,
    )
    .test(
      'past',
      t('form.dateInFuture'),
      ({ instant }) => instant === null || instant <= Date.now(),
    );
}

export function InstantField({
  label,
  error,
  value,
  onChange,
}: ValueFieldProps<InstantInput>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const updateValue = (date: string, time: string): void => {
    const isComplete = isLocalDate(date) && isLocalTime(time);
    onChange({
      date,
      time,
      instant: isComplete ? toInstant(createWallClock(date, time), timeZone) : null,
    });
  };
  return (
    <Row gap="md" align="flex-start" wrap>
      <View style={styles.date}>
        <DateTimeField
          mode="date"
          label={label}
          error={error}
          value={value.date}
          onChange={(date) => updateValue(date, value.time)}
        />
      </View>
      <View style={styles.time}>
        <DateTimeField
          mode="time"
          label={t('form.time')}
          value={value.time}
          onChange={(time) => updateValue(value.date, time)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 2, flexBasis: 130 },
});
