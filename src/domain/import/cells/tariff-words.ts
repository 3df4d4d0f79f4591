import type { Tariff } from '../../readings/reading';
import { separateWords } from './vocabulary';

/** The low tariff comes first, because `off-peak` contains `peak`. */
const TARIFF_PATTERNS: [Tariff, RegExp][] = [
  [
    'low',
    /\b(nt|hc|low|night|nacht|nuit|dal|laag|off.?peak|(nieder|neben|nacht)tarif|(dal|nacht)tarief|heures? creuses?|(t|tarif+|tarief|rate) ?2)\b|\bnacht(?=strom)|(?<=\b[12]\.8)\.2\b/i,
  ],
  [
    'high',
    /\b(ht|hp|high|day|tag|dag|jour|piek|hoog|normaal|(on.?)?peak|(hoch|haupt|tag)tarif|(normaal|dag)tarief|heures? pleines?|(t|tarif+|tarief|rate) ?1)\b|\btag(?=strom)|(?<=\b[12]\.8)\.1\b/i,
  ],
];

/** Splits a label such as `Strom NT` into its tariff and the other words. */
export function extractTariff(label: string): { tariff: Tariff; remainder: string } {
  const words = separateWords(label);
  for (const [tariff, pattern] of TARIFF_PATTERNS) {
    if (pattern.test(words)) {
      return {
        tariff,
        remainder: words.replace(pattern, '').replace(/\b(tarif+|tarief|rate)\b/i, ''),
      };
    }
  }
  return { tariff: 'single', remainder: label };
}
