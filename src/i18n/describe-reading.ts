import type { TFunction } from 'i18next';

import type { Tariff } from '../domain/readings/reading';

export function appendTariffName(t: TFunction, label: string, tariff: Tariff): string {
  return tariff === 'single' ? label : `${label} (${t(`readings.tariff.${tariff}`)})`;
}
