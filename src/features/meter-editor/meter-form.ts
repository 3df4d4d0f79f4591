import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { lazy, mixed, object, type AnyObjectSchema } from 'yup';

import { listPurchases, type Household } from '../../domain/household';
import {
  getUnusedName,
  getDefaultIcon,
  hasPurchases,
  KIND_DEFAULTS,
  listTariffs,
  type Meter,
  type MeterKind,
  type MeterMode,
} from '../../domain/meters/meter';
import { findCycle } from '../../domain/meters/meter-graph';
import { createVirtualSource } from '../../domain/meters/virtual-source';
import { createReading, TARIFFS, type Reading } from '../../domain/readings/reading';
import { getTankSettings, needsCapacity, PERCENT_UNIT } from '../../domain/tanks/tank-settings';
import { getDistanceUnit } from '../../domain/vehicles/distance-unit';
import type { Formatter } from '../../i18n/formatter';
import {
  createInstantInput,
  createPastInstantSchema,
  getRequiredInstant,
  type InstantInput,
} from '../../ui/form/instant-field';
import { createNumberSchema, EMPTY_NUMBER_INPUT } from '../../ui/form/number-input';
import { createPriceInput, getOptionalPrice, type PriceInput } from '../../ui/form/price-input';
import {
  createTariffInputs,
  createTariffInputsSchema,
  listEnteredValues,
  type TariffInputs,
} from '../readings/tariff-inputs';
import {
  createTankFormSchema,
  toTankFormValues,
  toTankSettings,
  type TankFormValues,
} from '../tanks/tank-form';
import {
  createSourcesSchema,
  toSourceValues,
  toVirtualSource,
  type SourceValues,
} from './source-form';

export interface MeterFormValues extends Omit<
  Meter,
  'serial' | 'pricePerUnit' | 'sources' | 'tank'
> {
  serial: string;
  pricePerUnit: PriceInput;
  sources: SourceValues[];
  tank: TankFormValues;
  startValues: TariffInputs;
  startTime: InstantInput;
}

export type MeterForm = UseFormReturn<MeterFormValues>;

export function toMeterFormValues(
  meter: Meter,
  formatter: Formatter,
  currency: string,
): MeterFormValues {
  return {
    ...meter,
    // The form shows the unit that the tank will have once its capacity is known.
    unit: needsCapacity(meter) ? KIND_DEFAULTS.fuel.unit : meter.unit,
    tank: toTankFormValues(getTankSettings(meter), formatter),
    distanceUnit: getDistanceUnit(meter),
    serial: meter.serial ?? '',
    pricePerUnit: createPriceInput(meter.pricePerUnit, { currency, unit: meter.unit }, formatter),
    sources: meter.sources.map((source) => toSourceValues(source, formatter)),
    startValues: createTariffInputs([], formatter),
    startTime: createInstantInput(Date.now(), formatter.timeZone),
  };
}

export function createMeterFormSchema(
  t: TFunction,
  household: Household,
  meter: Meter,
): AnyObjectSchema {
  const findCycleError = (sourceId: string): string | null => {
    const cycle = findCycle(household, { ...meter, sources: [createVirtualSource(sourceId)] });
    return cycle && t('virtualMeters.cycle', { chain: cycle.map(({ name }) => name).join(' → ') });
  };
  return object({
    pricePerUnit: createNumberSchema(t),
    sources: createSourcesSchema(t, findCycleError),
    tank: lazy((_, { parent }) => {
      const { mode, pricePerUnit } = parent as MeterFormValues;
      const hasAmounts = pricePerUnit.value !== null || listPurchases(household, meter).length > 0;
      return mode === 'tank' ? createTankFormSchema(t, hasAmounts) : mixed();
    }),
    startValues: createTariffInputsSchema(t, []),
    startTime: createPastInstantSchema(t),
  });
}

/** Names a meter after its kind or mode, with a number if that name is taken. */
export function suggestMeterName(
  t: TFunction,
  kind: MeterKind,
  otherMeters: readonly Meter[],
  mode: MeterMode = 'counter',
): string {
  const kindName = t(
    mode === 'tank' || mode === 'vehicle' ? `purchases.modes.${mode}` : `meterEditor.kinds.${kind}`,
  );
  return getUnusedName(kindName, otherMeters);
}

export function toMeter(
  values: MeterFormValues,
  suggestedName: string,
  currency: string,
): { meter: Meter; startReadings: Reading[] } {
  const { startValues, startTime, tank, distanceUnit, ...fields } = values;
  const isVirtual = values.mode === 'virtual';
  const meter: Meter = {
    ...fields,
    name: values.name.trim() || suggestedName,
    unit: values.unit.trim(),
    serial: values.serial.trim() || null,
    pricePerUnit: getOptionalPrice(values.pricePerUnit, { currency, unit: values.unit }),
    hasTariffs: values.hasTariffs && !isVirtual,
    sources: isVirtual ? values.sources.map(toVirtualSource) : [],
    ...(values.mode === 'tank' && { tank: toTankSettings(tank) }),
    ...(values.mode === 'vehicle' && { distanceUnit }),
  };
  if (needsCapacity(meter)) meter.unit = PERCENT_UNIT;
  const takenAt = getRequiredInstant(startTime);
  const enteredValues =
    meter.mode === 'counter' ? listEnteredValues(startValues, listTariffs(meter)) : [];
  return {
    meter,
    startReadings: enteredValues.map((value) =>
      createReading({ ...value, meterId: meter.id, takenAt }),
    ),
  };
}

/** Changes the mode, and resets the settings that depend on it. */
export function changeMode(form: MeterForm, mode: MeterMode): void {
  const { kind, icon, mode: previousMode } = form.getValues();
  if (mode === previousMode) return;
  if (icon === getDefaultIcon(kind, previousMode))
    form.setValue('icon', getDefaultIcon(kind, mode));
  form.setValue('decimals', mode === 'tank' ? 0 : KIND_DEFAULTS[kind].decimals);
  form.setValue('unit', KIND_DEFAULTS[kind].unit);
  form.setValue('hasTariffs', false);
  form.setValue('mayRunBackwards', false);
  for (const tariff of TARIFFS) form.setValue(`startValues.${tariff}`, EMPTY_NUMBER_INPUT);
  form.setValue('mode', mode);
}

/** Changes the kind, and with it each setting that still has the previous kind's default. */
export function changeKind(form: MeterForm, kind: MeterKind, { keepsUnit = false } = {}): void {
  if (!keepsUnit && kind !== 'fuel' && hasPurchases(form.getValues())) changeMode(form, 'counter');
  const previousDefaults = KIND_DEFAULTS[form.getValues('kind')];
  const fieldNames = keepsUnit
    ? (['color', 'icon'] as const)
    : (['color', 'icon', 'unit', 'decimals'] as const);
  for (const name of fieldNames) {
    if (form.getValues(name) === previousDefaults[name])
      form.setValue(name, KIND_DEFAULTS[kind][name]);
  }
  form.setValue('kind', kind);
}

export function adoptKindAndUnit(
  form: MeterForm,
  { kind, unit }: Pick<Meter, 'kind' | 'unit'>,
): void {
  changeKind(form, kind);
  form.setValue('unit', unit);
}
