const CURRENCY_BY_REGION: Partial<Record<string, string>> = {
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  CZ: 'CZK',
  DK: 'DKK',
  GB: 'GBP',
  HU: 'HUF',
  IN: 'INR',
  IS: 'ISK',
  JP: 'JPY',
  LI: 'CHF',
  MX: 'MXN',
  NO: 'NOK',
  NZ: 'NZD',
  PL: 'PLN',
  RO: 'RON',
  SE: 'SEK',
  SG: 'SGD',
  TR: 'TRY',
  UA: 'UAH',
  US: 'USD',
  ZA: 'ZAR',
};

const DEFAULT_CURRENCY = 'EUR';

export function getRegionCurrency(regionCode: string | null): string {
  return CURRENCY_BY_REGION[regionCode ?? ''] ?? DEFAULT_CURRENCY;
}

export function listCurrencies(): string[] {
  return [DEFAULT_CURRENCY, ...new Set(Object.keys(CURRENCY_BY_REGION).map(getRegionCurrency))];
}
