import type { TFunction } from 'i18next';

import type { Micros } from '../domain/numbers/micros';
import type { Tariff } from '../domain/readings/reading';
import { describeDuration } from './describe-time';
import type { Formatter } from './formatter';

export function appendTariffName(t: TFunction, label: string, tariff: Tariff): string {
  return tariff === 'single' ? label : `${label} (${t(`readings.tariff.${tariff}`)})`;
}

/** "Δ 250 kWh in 30 days". */
export function describeDelta(
  t: TFunction,
  formatter: Formatter,
  { useMicros, elapsedMs }: { useMicros: Micros; elapsedMs: number },
  unit: string,
): string {
  return `Δ ${formatter.formatDelta(useMicros, unit)} ${describeDuration(t, elapsedMs)}`;
}
