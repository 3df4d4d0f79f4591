import { getCalendars, getLocales } from 'expo-localization';

import { getRegionCurrency } from '../domain/currencies';
import { isTimeZone } from '../domain/time/time-zone';
import type { DeviceRegion } from './device';

export function getRegion(): DeviceRegion {
  const locales = getLocales();
  const [{ currencyCode, regionCode }] = locales;
  const [{ timeZone }] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : 'UTC',
    // A browser reports no currency.
    currency: currencyCode ?? getRegionCurrency(regionCode),
  };
}
