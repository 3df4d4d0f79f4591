import { useTranslation } from 'react-i18next';

import { CSV_MIME_TYPE } from '../../domain/export/csv-writer';
import { writeSampleCsv } from '../../domain/import/sample-csv';
import { getRootCauseMessage } from '../../i18n/describe-failure';
import type { Language } from '../../i18n/language';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useDevice } from '../shell/services';

const FILE_NAMES: Record<Language, string> = {
  de: 'Beispiel-Zaehlerstaende.csv',
  en: 'sample-readings.csv',
};

export function useShareSampleCsv(): (language: Language) => Promise<void> {
  const { t } = useTranslation();
  const { shareFile } = useDevice();
  const showSnackbar = useSnackbar();
  return async (language) => {
    const bytes = new TextEncoder().encode(writeSampleCsv(language));
    try {
      await shareFile({ name: FILE_NAMES[language], mimeType: CSV_MIME_TYPE, bytes });
    } catch (error) {
      showSnackbar(t('importProblems.shareFailure', { cause: getRootCauseMessage(error) }));
    }
  };
}
