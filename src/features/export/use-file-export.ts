import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharedFile } from '../../device/files/file-types';
import { getRootCauseMessage } from '../../i18n/describe-failure';
import { useFormatter } from '../../i18n/formatter-context';
import { useLanguage } from '../../i18n/use-language';
import { useFailurePrompt } from '../../ui/overlay/use-failure-prompt';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { useDevice } from '../shell/services';
import { useStore } from '../shell/store-context';
import type { ExportJob } from './export-job';

interface FileExport {
  /** Creates and shares a file. Resolves with false if it was cancelled or its failure was shown. */
  exportFile: (createFile: (job: ExportJob) => Promise<SharedFile>) => Promise<boolean>;
  /** Render this anywhere in the screen. */
  dialog: ReactElement | null;
}

export function useFileExport(): FileExport {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const language = useLanguage();
  const store = useStore();
  const { loadPdfFonts, shareFile } = useDevice();
  const showFailure = useFailurePrompt(t('export.failed'), (error) =>
    t('export.failure', { cause: getRootCauseMessage(error) }),
  );
  const { runJob, dialog } = useJobDialog();

  const exportFile: FileExport['exportFile'] = async (createFile) => {
    try {
      const file = await runJob(t('export.creating'), (control) =>
        createFile({ t, formatter, language, store, loadPdfFonts, control, now: Date.now() }),
      );
      if (file) await shareFile(file);
      return file !== null;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
  return { exportFile, dialog };
}
