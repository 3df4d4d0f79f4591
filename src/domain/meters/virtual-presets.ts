import type { DecimalString } from '../numbers/micros';
import type { Meter, MeterKind } from './meter';

export type PresetFactorName =
  | 'stateNumber'
  | 'calorificValue'
  | 'volumeCorrection'
  | 'calorificValueMj'
  | 'megajoulesPerKwh'
  | 'litresPer100Km'
  | 'distanceBase';

interface PresetSource {
  sign: 1 | -1;
  factors: { name: PresetFactorName; value: DecimalString; isDivisor?: boolean }[];
}

export interface VirtualPreset {
  /** The kind and unit of the result. Without them, it takes its first source's. */
  result?: { kind: MeterKind; unit: string };
  sources: PresetSource[];
  /** Picks the meters that the editor proposes as sources. */
  isLikelySource: (meter: Meter) => boolean;
}

const ADDED: PresetSource = { sign: 1, factors: [] };
const SUBTRACTED: PresetSource = { sign: -1, factors: [] };

const isGasVolume = (meter: Meter): boolean => meter.kind === 'gas' && meter.unit !== 'kWh';

export const VIRTUAL_PRESET_NAMES = [
  'germanGas',
  'ukGas',
  'coldPlusHot',
  'mainMinusSub',
  'kmToLitres',
  'custom',
] as const;
export type VirtualPresetName = (typeof VIRTUAL_PRESET_NAMES)[number];

/** Values that differ by supplier or car are typical ones, for the user to replace. */
export const VIRTUAL_PRESETS: Record<VirtualPresetName, VirtualPreset> = {
  germanGas: {
    result: { kind: 'gas', unit: 'kWh' },
    sources: [
      {
        sign: 1,
        factors: [
          { name: 'stateNumber', value: '0.95' },
          { name: 'calorificValue', value: '11.2' },
        ],
      },
    ],
    isLikelySource: isGasVolume,
  },
  ukGas: {
    result: { kind: 'gas', unit: 'kWh' },
    sources: [
      {
        sign: 1,
        factors: [
          { name: 'volumeCorrection', value: '1.02264' },
          { name: 'calorificValueMj', value: '39.5' },
          { name: 'megajoulesPerKwh', value: '3.6', isDivisor: true },
        ],
      },
    ],
    isLikelySource: isGasVolume,
  },
  coldPlusHot: { sources: [ADDED, ADDED], isLikelySource: (meter) => meter.kind === 'water' },
  mainMinusSub: { sources: [ADDED, SUBTRACTED], isLikelySource: () => false },
  kmToLitres: {
    result: { kind: 'fuel', unit: 'l' },
    sources: [
      {
        sign: 1,
        factors: [
          { name: 'litresPer100Km', value: '6.5' },
          { name: 'distanceBase', value: '100', isDivisor: true },
        ],
      },
    ],
    isLikelySource: (meter) => meter.unit === 'km',
  },
  custom: { sources: [ADDED], isLikelySource: () => false },
};
