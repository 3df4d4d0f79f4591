import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createWorkbookReader } from '../../device/workbook/workbook-reader';
import { findMeter } from '../../domain/household';
import { analyzeImport } from '../../domain/import/analyze-import';
import { createCheckpoint } from '../../domain/import/checkpoint';
import { readImportSource } from '../../domain/import/import-source';
import { useFormatter } from '../../i18n/formatter-context';
import { LANGUAGES } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { Screen } from '../../ui/screen';
import { useDevice } from '../shell/services';
import { useHousehold } from '../shell/store-context';
import { describeReadFailure, formatLimits } from './describe-import';
import type { OpenedFile } from './use-import-draft';
import { useShareSampleCsv } from './use-share-sample-csv';

interface ChooseFileStepProps {
  preferredMeterId?: string;
  onOpen: (file: OpenedFile) => void;
}

export function ChooseFileStep({
  preferredMeterId = '',
  onOpen,
}: ChooseFileStepProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { pickFile } = useDevice();
  const { runJob, dialog } = useJobDialog();
  const shareSampleCsv = useShareSampleCsv();
  const meter = findMeter(useHousehold(), preferredMeterId);
  const [problem, setProblem] = useState<string | null>(null);

  const openFile = async (): Promise<void> => {
    try {
      const file = await pickFile();
      if (!file) return;
      setProblem(null);
      const opened = await runJob(t('import.reading'), async (control) => {
        const checkpoint = createCheckpoint(control);
        const source = await readImportSource(file, checkpoint, createWorkbookReader(control));
        return {
          source,
          analysis: await analyzeImport(source, formatter.timeZone, {}, checkpoint),
        };
      });
      if (opened) onOpen(opened);
    } catch (error) {
      setProblem(describeReadFailure(t, formatter, error));
    }
  };

  return (
    <Screen title={t('import.title')}>
      {problem !== null && (
        <Notice severity="error" title={t('importProblems.refused')} message={problem} />
      )}
      <EmptyState
        icon={FileSpreadsheet}
        title={
          meter ? t('import.choose.titleForMeter', { name: meter.name }) : t('import.choose.title')
        }
        message={t('import.choose.message', formatLimits(formatter))}
      >
        <Button
          icon={FolderOpen}
          label={t('import.choose.action')}
          onPress={() => void openFile()}
        />
      </EmptyState>
      <Section title={t('import.sample.title')}>
        <Card isList>
          {LANGUAGES.map((language) => (
            <ListRow
              key={language}
              title={t(`import.sample.${language}`)}
              trailing={<Icon source={Download} tone="muted" />}
              onPress={() => void shareSampleCsv(language)}
            />
          ))}
        </Card>
      </Section>
      {dialog}
    </Screen>
  );
}
