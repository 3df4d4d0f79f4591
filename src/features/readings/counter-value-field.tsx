import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import { toMicros, toUnits } from '../../domain/numbers/micros';
import {
  checkReading,
  findPointAfter,
  findPointBefore,
  type ReadingCheck,
} from '../../domain/readings/check-reading';
import { createReading, type Reading, type Tariff } from '../../domain/readings/reading';
import { getReadingUnit } from '../../domain/tanks/tank-settings';
import type { Instant } from '../../domain/time/time-range';
import { appendTariffName, describeDelta } from '../../i18n/describe-reading';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { NumberField, type NumberFieldProps } from '../../ui/form/number-field';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { LABELS_BY_MODE } from '../meters/mode-labels';
import { useHousehold } from '../shell/store-context';
import { WARNING_TITLES } from './use-reading-review';

interface CounterValueFieldProps extends Omit<NumberFieldProps, 'label' | 'expectedDecimals'> {
  meter: Meter;
  tariff: Tariff;
  takenAt: Instant;
  /** The reading that is being edited. */
  storedReading?: Reading;
}

/** The large field for a counter's value or a tank's level, above the previous one and the Δ. */
export function CounterValueField({
  meter,
  tariff,
  takenAt,
  storedReading,
  ...field
}: CounterValueFieldProps): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const formatter = useFormatter();

  const { value } = field.value;
  const reading =
    value === null
      ? null
      : createReading({
          ...storedReading,
          meterId: meter.id,
          tariff,
          takenAt,
          valueMicros: toMicros(value),
        });
  const check = reading && checkReading(household, meter, reading, storedReading?.takenAt);
  const previous =
    check?.previous ??
    findPointBefore(household, meter, tariff, storedReading ? takenAt : takenAt + 1);
  const neighbor = previous ?? findPointAfter(household, meter, tariff, takenAt);
  return (
    <Column gap="xs">
      <NumberField
        {...field}
        isLarge
        label={appendTariffName(t, t(LABELS_BY_MODE[meter.mode].value), tariff)}
        suffix={getReadingUnit(meter)}
        isSigned={meter.mayRunBackwards}
        expectedDecimals={meter.decimals}
        referenceValue={neighbor ? toUnits(neighbor.valueMicros) : undefined}
      />
      {previous && (
        <Text tone="muted">
          {t('readings.previous', {
            value: formatter.formatReading(previous.valueMicros, meter),
            date: formatter.formatDate(previous.takenAt),
          })}
        </Text>
      )}
      {check && <LiveDelta check={check} unit={meter.unit} />}
    </Column>
  );
}

function LiveDelta({
  check: { delta, problem },
  unit,
}: {
  check: ReadingCheck;
  unit: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const warning =
    problem && problem.type !== 'duplicateMinute' ? t(WARNING_TITLES[problem.type]) : null;
  const difference = delta && describeDelta(t, formatter, delta, unit);
  if (!difference && !warning) return null;
  return (
    <Text aria-live="polite" variant="titleMedium" tone={warning ? 'warning' : 'normal'}>
      {joinDetails([difference, warning])}
    </Text>
  );
}
