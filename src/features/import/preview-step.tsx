import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount } from '../../i18n/format-count';
import { useFormatter } from '../../i18n/formatter-context';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { MoreSection } from '../../ui/form/more-section';
import { Column, ResponsiveGrid } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormatSettings } from './format-settings';
import { QuestionCard } from './question-card';
import { ResultStep } from './result-step';
import { SeriesCard } from './series-card';
import { SkippedRowList } from './skipped-row-list';
import { useImportCommit } from './use-import-commit';
import { useImportDraft, type ImportDraft, type OpenedFile } from './use-import-draft';

interface PreviewStepProps {
  file: OpenedFile;
  preferredMeterId?: string;
  onClose: () => void;
}

/** Also shows the result, so that Undo returns to the preview with every correction kept. */
export function PreviewStep({ file, preferredMeterId, onClose }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { household, importedPlan, failureMessage, commitPlan, undoPlan, dialog } =
    useImportCommit();
  const draft = useImportDraft(file, household, preferredMeterId);
  const { plan, questions } = draft;
  const status = (
    <>
      {failureMessage !== null && (
        <Notice severity="error" title={t('form.saveFailed')} message={failureMessage} />
      )}
      {dialog}
    </>
  );
  if (importedPlan) {
    return (
      <ResultStep
        plan={importedPlan}
        status={status}
        onUndo={() => void undoPlan(importedPlan)}
        onImportAnother={onClose}
      />
    );
  }

  const hasUnnamedMeter = plan.meters.some(({ name }) => name === '');
  const footer = (
    <>
      {status}
      {questions.length > 0 && (
        <Text tone="warning">{t('import.answerFirst', { count: questions.length })}</Text>
      )}
      <Button
        label={
          plan.importedCount > 0
            ? t('import.submit', formatCount(formatter, plan.importedCount))
            : t('import.nothingNew')
        }
        isBusy={draft.isAnalyzing}
        disabled={plan.importedCount === 0 || questions.length > 0 || hasUnnamedMeter}
        onPress={() => void commitPlan(plan)}
      />
    </>
  );
  const rowCount = file.source.tables.reduce((count, { table }) => count + table.rows.length, 0);
  return (
    <Screen width="wide" title={t('import.title')} footer={footer}>
      <ResponsiveGrid>
        <Column gap="md">
          <Card isList>
            <ListRow
              icon={FileSpreadsheet}
              title={file.source.fileName}
              description={t('import.rowCount', formatCount(formatter, rowCount))}
              trailing={<IconButton icon={X} label={t('import.chooseAnother')} onPress={onClose} />}
            />
          </Card>
          {questions.length > 0 && <QuestionCard draft={draft} question={questions[0]} />}
          <SeriesList draft={draft} />
        </Column>
        <Column gap="md">
          <FormatSettings draft={draft} />
          {plan.skippedRows.length > 0 && (
            <MoreSection
              title={t('import.willSkip', formatCount(formatter, plan.skippedRows.length))}
              description={t('import.willSkipHint')}
            >
              <SkippedRowList plan={plan} />
            </MoreSection>
          )}
        </Column>
      </ResponsiveGrid>
    </Screen>
  );
}

function SeriesList({ draft }: { draft: ImportDraft }): ReactElement {
  const { t } = useTranslation();
  const { series: allSeries, recommendedIds } = draft.analysis;
  if (allSeries.length === 0)
    return <Notice severity="warning" message={t('importProblems.noSeries')} />;

  const renderCards = (isRecommended: boolean): ReactElement[] =>
    allSeries
      .filter(({ id }) => recommendedIds.has(id) === isRecommended)
      .map((series) => <SeriesCard key={series.id} draft={draft} series={series} />);
  const otherCards = renderCards(false);
  return (
    <>
      {renderCards(true)}
      {otherCards.length > 0 && (
        <MoreSection
          title={t('import.otherSeries', { count: otherCards.length })}
          description={t('import.otherSeriesHint')}
        >
          {otherCards}
        </MoreSection>
      )}
    </>
  );
}
