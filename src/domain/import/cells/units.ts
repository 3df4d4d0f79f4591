import { normalizeLabel } from './vocabulary';

type Dimension = 'energy' | 'power' | 'volume' | 'distance' | 'mass' | 'other';

interface UnitDefinition {
  symbol: string;
  /** Alternatives of a regular expression, for the result of `normalizeLabel`. */
  spellings: string;
  dimension: Dimension;
  /** In kWh, kW, litres, kilometres or kilograms. */
  size: number;
}

const CUBIC_FOOT_LITRES = 28.316846592;

const UNITS: UnitDefinition[] = [
  {
    symbol: 'kWh',
    spellings: 'k ?w ?h|kilowattstunden?|kilowatt.hours?',
    dimension: 'energy',
    size: 1,
  },
  { symbol: 'MWh', spellings: 'm ?wh', dimension: 'energy', size: 1000 },
  { symbol: 'Wh', spellings: 'wh|watt.?hours?|wattstunden?', dimension: 'energy', size: 0.001 },
  { symbol: 'GJ', spellings: 'gj', dimension: 'energy', size: 1000 / 3.6 },
  { symbol: 'MJ', spellings: 'mj', dimension: 'energy', size: 1 / 3.6 },
  { symbol: 'therm', spellings: 'therms?', dimension: 'energy', size: 29.3071 },
  { symbol: 'kW', spellings: 'k ?w|kilowatts?', dimension: 'power', size: 1 },
  { symbol: 'W', spellings: 'w|watts?', dimension: 'power', size: 0.001 },
  {
    symbol: 'm³',
    spellings: 'm\\^?3|cbm|kubikmeter|cubic met(?:er|re)s?|smc',
    dimension: 'volume',
    size: 1000,
  },
  { symbol: 'l', spellings: 'l|ltr|lit(?:er|re|ro)s?|litri', dimension: 'volume', size: 1 },
  { symbol: 'ccf', spellings: 'ccf|hcf', dimension: 'volume', size: 100 * CUBIC_FOOT_LITRES },
  { symbol: 'ft³', spellings: 'ft3|cubic feet', dimension: 'volume', size: CUBIC_FOOT_LITRES },
  { symbol: 'km', spellings: 'km|kilomet(?:er|re)(?:s|stand)?', dimension: 'distance', size: 1 },
  { symbol: 'mi', spellings: 'mi|miles', dimension: 'distance', size: 1.609344 },
  { symbol: 'kg', spellings: 'kg', dimension: 'mass', size: 1 },
  // US and imperial gallons differ, so gallons are never converted.
  { symbol: 'gal', spellings: 'gal|gallons?', dimension: 'other', size: 1 },
  { symbol: 'h', spellings: 'h', dimension: 'other', size: 1 },
  { symbol: '%', spellings: '%|percent|prozent', dimension: 'other', size: 1 },
];

const UNIT_MATCHERS = UNITS.map((unit) => ({
  unit,
  wholePattern: new RegExp(`^[([]?(?:in )?(?:${unit.spellings})[)\\]]?$`),
  wordPattern: new RegExp(`(?:^|[^a-z])(?:${unit.spellings})(?![a-z0-9])`),
}));

function findDefinition(text: string): UnitDefinition | undefined {
  const normalized = normalizeLabel(text.toLowerCase());
  return UNIT_MATCHERS.find(({ wholePattern }) => wholePattern.test(normalized))?.unit;
}

/** Returns the symbol if `text` is a unit and nothing else. */
export function parseUnit(text: string): string | null {
  return findDefinition(text)?.symbol ?? null;
}

/** Returns the symbol of a unit that is one of the words of `label`. */
export function findUnit(label: string): string | null {
  const normalized = normalizeLabel(label.replace(/kwh/gi, ' kwh '));
  return UNIT_MATCHERS.find(({ wordPattern }) => wordPattern.test(normalized))?.unit.symbol ?? null;
}

export function getDimension(unit: string | null): Dimension {
  return findDefinition(unit ?? '')?.dimension ?? 'other';
}

/** Returns null if the units measure different things. A missing unit fits every other. */
export function getConversionFactor(fromUnit: string | null, toUnit: string): number | null {
  if (!fromUnit || !toUnit || fromUnit.toLowerCase() === toUnit.toLowerCase()) return 1;
  const from = findDefinition(fromUnit);
  const to = findDefinition(toUnit);
  if (!from || from.dimension !== to?.dimension) return null;
  return from === to || from.dimension !== 'other' ? from.size / to.size : null;
}
