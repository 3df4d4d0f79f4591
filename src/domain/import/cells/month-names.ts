import { normalizeLabel } from './vocabulary';

/** English, German, Dutch, French, Spanish, Italian and Swedish. Any prefix of three letters or more counts. */
const MONTH_NAMES = [
  'january januari janner janvier enero gennaio',
  'february februari fevrier febrero febbraio',
  'march marz maerz mrz maart mrt mars marzo',
  'april avril abril aprile',
  'may mai mei mayo maggio maj',
  'june juni juin junio giugno',
  'july juli juillet julio luglio',
  'augustus augusti aout agosto',
  'september septembre septiembre settembre',
  'october oktober octobre octubre ottobre',
  'november novembre noviembre',
  'december dezember decembre diciembre dicembre',
];

const MIN_PREFIX_LENGTH = 3;

const MONTH_BY_PREFIX = new Map(
  MONTH_NAMES.flatMap((names, monthIndex) =>
    names
      .split(' ')
      .flatMap((name) => [...name].map((_, index) => name.slice(0, index + MIN_PREFIX_LENGTH)))
      .map((prefix) => [prefix, monthIndex + 1] as const),
  ),
);

/** Returns 1 to 12. */
export function parseMonthName(text: string): number | null {
  return MONTH_BY_PREFIX.get(normalizeLabel(text).replace(/\.$/, '')) ?? null;
}
