import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { VIRTUAL_PRESETS, type VirtualPreset } from '../meters/virtual-presets';
import { addDays, type LocalDate } from '../time/local-date';
import { listContracts } from './contract-queries';

export const ENERGY_UNIT = 'kWh';

const GAS_PRESET_BY_CURRENCY: Partial<Record<string, VirtualPreset>> = {
  CHF: VIRTUAL_PRESETS.germanGas,
  EUR: VIRTUAL_PRESETS.germanGas,
  GBP: VIRTUAL_PRESETS.ukGas,
};

/** Tells whether the meter counts a volume of gas, which a supplier may bill as energy. */
export function countsGasVolume(meter: Meter): boolean {
  return meter.kind === 'gas' && !/wh$/i.test(meter.unit);
}

/** Returns the usual conversion to kilowatt hours, or null if there is none for the meter. */
export function findGasPreset(meter: Meter, currency: string): VirtualPreset | null {
  const countsCubicMetres = meter.kind === 'gas' && /^m[³3]$/i.test(meter.unit);
  return countsCubicMetres ? (GAS_PRESET_BY_CURRENCY[currency] ?? null) : null;
}

/** Returns the day after the meter's last contract, or else 1 January of this year. */
export function suggestStartDate(
  household: Household,
  meterId: string,
  today: LocalDate,
): LocalDate {
  const lastDay = listContracts(household, meterId).at(-1)?.endsOn;
  return lastDay ? addDays(lastDay, 1) : `${today.slice(0, 4)}-01-01`;
}
