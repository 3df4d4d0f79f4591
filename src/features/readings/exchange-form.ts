import type { TFunction } from 'i18next';
import { object, type AnyObjectSchema } from 'yup';

import type { Household } from '../../domain/household';
import { listTariffs, type Meter } from '../../domain/meters/meter';
import { toMicros } from '../../domain/numbers/micros';
import { findPointBefore } from '../../domain/readings/check-reading';
import { createExchange, type Exchange } from '../../domain/readings/exchange';
import type { Formatter } from '../../i18n/formatter';
import {
  createInstantInput,
  createPastInstantSchema,
  getRequiredInstant,
  type InstantInput,
} from '../../ui/form/instant-field';
import { getRequiredNumber } from '../../ui/form/number-input';
import type { ExchangeDraft } from './exchange-draft';
import {
  createTariffInputs,
  createTariffInputsSchema,
  getAllowedSign,
  type TariffInputs,
  type TariffValue,
} from './tariff-inputs';

interface ExchangeFormValues {
  time: InstantInput;
  oldFinal: TariffInputs;
  newStart: TariffInputs;
  newSerial: string;
}

export function createExchangeFormSchema(t: TFunction, meter: Meter): AnyObjectSchema {
  const values = createTariffInputsSchema(t, listTariffs(meter), getAllowedSign(meter));
  return object({ time: createPastInstantSchema(t), oldFinal: values, newStart: values });
}

function listLastOldMeterValues(
  household: Household,
  meter: Meter,
  draft: ExchangeDraft,
): TariffValue[] {
  if (draft.isOldMeter) return draft.readings;
  return listTariffs(meter).flatMap((tariff) => {
    const previous = findPointBefore(household, meter, tariff, draft.readings[0].takenAt);
    return previous ? [{ tariff, valueMicros: previous.valueMicros }] : [];
  });
}

/** Proposes a new meter that starts at zero and, for a draft, the old meter's last known value. */
export function createExchangeFormValues(
  household: Household,
  meter: Meter,
  draft: ExchangeDraft | null,
  formatter: Formatter,
): ExchangeFormValues {
  return {
    time: createInstantInput(draft?.readings[0].takenAt ?? Date.now(), formatter.timeZone),
    oldFinal: createTariffInputs(
      draft ? listLastOldMeterValues(household, meter, draft) : [],
      formatter,
    ),
    newStart: createTariffInputs(
      listTariffs(meter).map((tariff) => ({ tariff, valueMicros: 0 })),
      formatter,
    ),
    newSerial: '',
  };
}

export function toExchangeFormValues(
  { exchangedAt, counters, newSerial }: Exchange,
  formatter: Formatter,
): ExchangeFormValues {
  return {
    time: createInstantInput(exchangedAt, formatter.timeZone),
    oldFinal: createTariffInputs(
      counters.map(({ tariff, oldFinalMicros }) => ({ tariff, valueMicros: oldFinalMicros })),
      formatter,
    ),
    newStart: createTariffInputs(
      counters.map(({ tariff, newStartMicros }) => ({ tariff, valueMicros: newStartMicros })),
      formatter,
    ),
    newSerial: newSerial ?? '',
  };
}

export function toExchange(values: ExchangeFormValues, meter: Meter): Exchange {
  return createExchange({
    meterId: meter.id,
    exchangedAt: getRequiredInstant(values.time),
    counters: listTariffs(meter).map((tariff) => ({
      tariff,
      oldFinalMicros: toMicros(getRequiredNumber(values.oldFinal[tariff])),
      newStartMicros: toMicros(getRequiredNumber(values.newStart[tariff])),
    })),
    newSerial: values.newSerial.trim() || null,
  });
}
