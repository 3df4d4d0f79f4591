import { boolean, object, type ObjectSchema } from 'yup';

import { integerSchema, microsSchema } from '../field-schemas';
import { toUnits, type Micros } from '../numbers/micros';

export const PERCENT_UNIT = '%';

export interface TankSettings {
  /**
   * If true, levels are stored in per cent, so a corrected capacity applies to all of them.
   * Without a capacity, the meter's own unit is then `PERCENT_UNIT`.
   */
  isGaugeInPercent: boolean;
  /** In the meter's unit. */
  capacityMicros: Micros | null;
  /** The share of a full tank at which to order. */
  reservePercent: number;
}

export const tankSettingsSchema: ObjectSchema<TankSettings> = object({
  isGaugeInPercent: boolean().defined(),
  capacityMicros: microsSchema.min(1).nullable(),
  reservePercent: integerSchema.min(0).max(100),
});

export const DEFAULT_TANK_SETTINGS: TankSettings = {
  isGaugeInPercent: false,
  capacityMicros: null,
  reservePercent: 20,
};

interface TankFields {
  unit: string;
  tank?: TankSettings;
}

export function getTankSettings(meter: TankFields): TankSettings {
  return meter.tank ?? DEFAULT_TANK_SETTINGS;
}

/** Returns the unit of a meter's stored readings, which differs from its own on a per cent gauge. */
export function getReadingUnit(meter: TankFields): string {
  return getTankSettings(meter).isGaugeInPercent ? PERCENT_UNIT : meter.unit;
}

/** Returns the factor from `getReadingUnit(meter)` to `meter.unit`. */
export function getReadingFactor(meter: TankFields): number {
  const { isGaugeInPercent, capacityMicros } = getTankSettings(meter);
  return isGaugeInPercent && capacityMicros !== null ? toUnits(capacityMicros) / 100 : 1;
}

/** Converts a stored reading to `meter.unit`. */
export function toAmountMicros(meter: TankFields, readingMicros: Micros): Micros {
  return Math.round(readingMicros * getReadingFactor(meter));
}

/** A delivery in litres can be added to a level in per cent only with a capacity. */
export function needsCapacity(meter: TankFields): boolean {
  const { isGaugeInPercent, capacityMicros } = getTankSettings(meter);
  return isGaugeInPercent && capacityMicros === null;
}
