import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { DeviceSetting } from '../../db/device-settings';
import { createI18n } from '../../i18n/create-i18n';
import { createFormatter } from '../../i18n/formatter';
import { FormatterContext } from '../../i18n/formatter-context';
import { detectLanguage, resolveLocale, type Language } from '../../i18n/language';
import { localizeDocument } from './localize-document';
import { useDevice } from './services';
import { useDeviceSetting, useHousehold } from './store-context';

/** Null follows the device. */
export const LANGUAGE_SETTING: DeviceSetting<Language | null> = {
  key: 'language',
  defaultValue: null,
};

export function LocalizationProvider({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const { settings } = useHousehold();
  const { languageTags } = useMemo(() => device.getRegion(), [device]);
  const language = useDeviceSetting(LANGUAGE_SETTING) ?? detectLanguage(languageTags);
  const locale = resolveLocale(language, languageTags);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(() => createFormatter(locale, settings), [locale, settings]);
  useEffect(() => localizeDocument(language, i18n.t('common.appName')), [language, i18n]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
