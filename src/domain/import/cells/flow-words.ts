import type { CountedFlow } from '../../meters/meter';
import { normalizeLabel } from './vocabulary';

/** The first match applies, so that "PV feed-in" is export and "solar import" is consumption. */
const FLOW_PATTERNS: [CountedFlow, RegExp][] = [
  ['consumption', /bezug|import|verbrauch|consum|\busage\b|\b1\.8\.\d/],
  ['export', /einspeis|feed ?-?in|teruglever|injecti|\bexport(ed)?\b|\b2\.8\.\d/],
  ['generation', /erzeug|generat(ion|ed)|\b(pv|solar|ertrag)\b|photovolt|opwek|producti[oe]/],
];

/** Returns the flow that the name of an electricity series states, or undefined for consumption. */
export function findNamedFlow(seriesName: string): CountedFlow | undefined {
  const normalized = normalizeLabel(seriesName);
  const flow = FLOW_PATTERNS.find(([, pattern]) => pattern.test(normalized))?.[0];
  return flow === 'consumption' ? undefined : flow;
}
