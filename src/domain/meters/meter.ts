import { array, boolean, object, string, type ObjectSchema } from 'yup';

import {
  decimalSchema,
  idSchema,
  instantSchema,
  integerSchema,
  MAX_UNIT_LENGTH,
  nameSchema,
} from '../field-schemas';
import { MAX_DECIMALS, MAX_WHOLE_DIGITS, type DecimalString } from '../numbers/micros';
import type { Tariff } from '../readings/reading';
import { tankSettingsSchema, type TankSettings } from '../tanks/tank-settings';
import type { Instant } from '../time/time-range';
import { DISTANCE_UNITS, type DistanceUnit } from '../vehicles/distance-unit';
import { virtualSourceSchema, type VirtualSource } from './virtual-source';

export const METER_KINDS = ['electricity', 'gas', 'water', 'heat', 'fuel', 'other'] as const;
export type MeterKind = (typeof METER_KINDS)[number];

/**
 * Where a meter's curve comes from: counter readings, use per period, other meters, a tank's levels
 * and deliveries, or a vehicle's fill-ups.
 */
const METER_MODES = ['counter', 'usage', 'virtual', 'tank', 'vehicle'] as const;
export type MeterMode = (typeof METER_MODES)[number];

export const COUNTED_FLOWS = ['consumption', 'generation', 'export'] as const;
export type CountedFlow = (typeof COUNTED_FLOWS)[number];

export interface Meter {
  id: string;
  name: string;
  kind: MeterKind;
  mode: MeterMode;
  unit: string;
  decimals: number;
  /** The counter's digits before the decimal mark, which determine where it rolls over. */
  wholeDigits: number | null;
  /** The first counter's serial. Each exchange holds the serial of the counter that follows. */
  serial: string | null;
  /** `#rrggbb`. */
  color: string;
  icon: string;
  groupId: string | null;
  hasTariffs: boolean;
  mayRunBackwards: boolean;
  /** Absent means consumption. Read it with `getMeterFlow`, which also covers virtual meters. */
  flow?: CountedFlow;
  /** Applies outside the dates of the meter's contracts. */
  pricePerUnit: DecimalString | null;
  /** Empty unless `mode` is `virtual`. */
  sources: VirtualSource[];
  /** Absent unless `mode` is `tank`. */
  tank?: TankSettings;
  /** Absent unless `mode` is `vehicle`. */
  distanceUnit?: DistanceUnit;
  sortIndex: number;
  createdAt: Instant;
  archived: boolean;
}

export const meterSchema: ObjectSchema<Meter> = object({
  id: idSchema,
  name: nameSchema,
  kind: string().defined().oneOf(METER_KINDS),
  mode: string().defined().oneOf(METER_MODES),
  unit: string().defined().max(MAX_UNIT_LENGTH),
  decimals: integerSchema.min(0).max(MAX_DECIMALS),
  wholeDigits: integerSchema.min(1).max(MAX_WHOLE_DIGITS).nullable(),
  serial: nameSchema.nullable(),
  color: string()
    .defined()
    .matches(/^#[0-9a-f]{6}$/i),
  icon: nameSchema,
  groupId: idSchema.nullable(),
  hasTariffs: boolean().defined(),
  mayRunBackwards: boolean().defined(),
  flow: string().oneOf(COUNTED_FLOWS),
  pricePerUnit: decimalSchema.nullable(),
  sources: array(virtualSourceSchema).defined(),
  tank: tankSettingsSchema.optional().default(undefined),
  distanceUnit: string().oneOf(DISTANCE_UNITS),
  sortIndex: integerSchema,
  createdAt: instantSchema,
  archived: boolean().defined(),
});

export const KIND_DEFAULTS: Record<
  MeterKind,
  Pick<Meter, 'unit' | 'decimals' | 'color' | 'icon'>
> = {
  electricity: { unit: 'kWh', decimals: 1, color: '#e09b00', icon: 'zap' },
  gas: { unit: 'm³', decimals: 3, color: '#e8590c', icon: 'flame' },
  water: { unit: 'm³', decimals: 3, color: '#1c7ed6', icon: 'droplet' },
  heat: { unit: 'kWh', decimals: 0, color: '#d6336c', icon: 'heater' },
  fuel: { unit: 'l', decimals: 1, color: '#7048e8', icon: 'fuel' },
  other: { unit: '', decimals: 0, color: '#0ca678', icon: 'gauge' },
};

const MODE_ICONS: Partial<Record<MeterMode, string>> = { tank: 'cylinder', vehicle: 'car' };

export function getDefaultIcon(kind: MeterKind, mode: MeterMode = 'counter'): string {
  return MODE_ICONS[mode] ?? KIND_DEFAULTS[kind].icon;
}

export type NewMeter = Pick<Meter, 'id' | 'name' | 'kind' | 'createdAt'> & Partial<Meter>;

/** Fills every field that `fields` omits with the default for its kind. */
export function createMeter(fields: NewMeter): Meter {
  return {
    ...KIND_DEFAULTS[fields.kind],
    icon: getDefaultIcon(fields.kind, fields.mode),
    mode: 'counter',
    wholeDigits: null,
    serial: null,
    groupId: null,
    hasTariffs: false,
    mayRunBackwards: false,
    pricePerUnit: null,
    sources: [],
    sortIndex: 0,
    archived: false,
    ...fields,
  };
}

export function listTariffs(meter: Pick<Meter, 'hasTariffs'>): Tariff[] {
  return meter.hasTariffs ? ['high', 'low'] : ['single'];
}

/** Tanks and vehicles are priced by their deliveries and fill-ups, and have no contracts. */
export function hasPurchases({ mode }: Pick<Meter, 'mode'>): boolean {
  return mode === 'tank' || mode === 'vehicle';
}

/** Tells whether the meter has a counter or a gauge whose value can be read at any time. */
export function isReadable({ mode }: Pick<Meter, 'mode'>): boolean {
  return mode === 'counter' || mode === 'tank';
}

/** Appends a number to `baseName` if one of `meters` has that name. */
export function getUnusedName(baseName: string, meters: readonly Pick<Meter, 'name'>[]): string {
  const usedNames = new Set(meters.map((meter) => meter.name));
  let name = baseName;
  for (let number = 2; usedNames.has(name); number++) name = `${baseName} ${number}`;
  return name;
}
