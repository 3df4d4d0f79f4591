import type { TFunction } from 'i18next';
import { object, string, type AnyObjectSchema, type StringSchema } from 'yup';

import { findBilledMeterOn } from '../../domain/billing/billed-cost';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../domain/export/export-options';
import {
  listExportableMeters,
  resolveRange,
  type ExportScope,
  type RangeSelection,
} from '../../domain/export/export-scope';
import type { Household } from '../../domain/household';
import { listActiveMeters } from '../../domain/meters/arrangement';
import type { Meter } from '../../domain/meters/meter';
import type { LocalDate } from '../../domain/time/local-date';
import { createDayRangeSchemas } from '../../ui/form/date-schema';

export interface ExportForm extends ExportOptions, RangeSelection {
  meterIds: string[];
}

export function createExportForm(
  household: Household,
  preselectedMeter: Meter | undefined,
  today: LocalDate,
): ExportForm {
  // A gas meter's bill may belong to its conversion to kWh.
  const meters = preselectedMeter
    ? [preselectedMeter, findBilledMeterOn(household, preselectedMeter, today)]
    : listActiveMeters(household);
  return {
    ...DEFAULT_EXPORT_OPTIONS,
    meterIds: [...new Set(meters.map(({ id }) => id))],
    rangePreset: 'all',
    firstDay: `${today.slice(0, 4)}-01-01`,
    lastDay: today,
  };
}

export function createExportSchema(t: TFunction): AnyObjectSchema {
  const { firstDay, lastDay } = createDayRangeSchemas(t);
  const applyIfCustom = (schema: StringSchema): StringSchema =>
    string().when('rangePreset', { is: 'custom', then: () => schema });
  return object({ firstDay: applyIfCustom(firstDay), lastDay: applyIfCustom(lastDay) });
}

/** `values` must be valid. */
export function toExportScope(
  household: Household,
  values: ExportForm,
  today: LocalDate,
): ExportScope {
  return {
    household,
    meters: listExportableMeters(household).filter(({ id }) => values.meterIds.includes(id)),
    range: resolveRange(values, today, household.settings.timeZone),
  };
}
