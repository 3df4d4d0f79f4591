import type { TFunction } from 'i18next';

import type { MeterFlow } from '../domain/solar/meter-flow';

/** Returns the word that replaces "use" for `flow`, or null for consumption. */
export function describeFlow(t: TFunction, flow: MeterFlow): string | null {
  return flow === 'consumption' ? null : t(`chartTexts.series.${flow}`);
}
