import FileInput from 'lucide-react-native/icons/file-input';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CSV_MIME_TYPE } from '../../domain/export/csv-writer';
import { createCheckpoint } from '../../domain/import/checkpoint';
import { readStyleFile } from '../../domain/styling/read-style-file';
import { writeStyleFile } from '../../domain/styling/write-style-file';
import { getRootCauseMessage } from '../../i18n/describe-failure';
import { useFormatter } from '../../i18n/formatter-context';
import { useLanguage } from '../../i18n/use-language';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { useDevice } from '../shell/services';
import { useHousehold } from '../shell/store-context';
import { describeStyleFileFailure } from './describe-style';
import type { StyleFile } from './style-import-preview';

export function StyleFileSection({ onOpen }: { onOpen: (file: StyleFile) => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatter = useFormatter();
  const household = useHousehold();
  const { pickFile, shareFile } = useDevice();
  const { runJob, dialog } = useJobDialog();
  const [problem, setProblem] = useState<string | null>(null);

  const importStyles = async (): Promise<void> => {
    setProblem(null);
    try {
      const file = await pickFile();
      if (!file) return;
      const rows = await runJob(t('import.reading'), (control) =>
        readStyleFile(file, createCheckpoint(control)),
      );
      if (rows) onOpen({ name: file.name, rows });
    } catch (error) {
      setProblem(describeStyleFileFailure(t, formatter, error));
    }
  };

  const exportStyles = async (): Promise<void> => {
    setProblem(null);
    const bytes = new TextEncoder().encode(writeStyleFile(household, language));
    try {
      await shareFile({ name: t('styling.file.name'), mimeType: CSV_MIME_TYPE, bytes });
    } catch (error) {
      setProblem(t('importProblems.shareFailure', { cause: getRootCauseMessage(error) }));
    }
  };

  return (
    <Section title={t('styling.file.section')}>
      <Card isList>
        <ListRow
          icon={FileInput}
          title={t('styling.file.import')}
          description={t('styling.file.importHint')}
          onPress={() => void importStyles()}
        />
        <ListRow
          icon={Share}
          title={t('styling.file.export')}
          description={t('styling.file.exportHint')}
          onPress={() => void exportStyles()}
        />
      </Card>
      {problem !== null && <Notice severity="error" message={problem} />}
      {dialog}
    </Section>
  );
}
