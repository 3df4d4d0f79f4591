import type { Store } from '../../src/db/store';
import type { ExportJob } from '../../src/features/export/export-job';
import { createI18n } from '../../src/i18n/create-i18n';
import { createFormatter } from '../../src/i18n/formatter';
import { resolveLocale, type Language } from '../../src/i18n/language';
import { loadNodePdfFonts } from './node-fonts';

export function createNodeExportJob(store: Store, language: Language = 'en'): ExportJob {
  return {
    t: createI18n(language).t,
    formatter: createFormatter(resolveLocale(language, []), store.getHousehold().settings),
    language,
    now: Date.now(),
    store,
    loadPdfFonts: loadNodePdfFonts,
    control: {},
  };
}
