import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportOptions, ImportQuestion } from '../../domain/import/analyze-import';
import { SERIES_KINDS } from '../../domain/import/series/import-series';
import { toDecimalString } from '../../domain/numbers/micros';
import { getWallClockDate } from '../../domain/time/local-date';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { describeQuestion } from './describe-import';
import type { ImportDraft } from './use-import-draft';

interface Answer {
  label: string;
  changes: ImportOptions;
}

function listAnswers(
  t: TFunction,
  formatter: Formatter,
  question: ImportQuestion,
  options: ImportOptions,
): Answer[] {
  switch (question.type) {
    case 'dateOrder':
      return question.choices.map(({ order, day }) => ({
        label: formatter.formatLocalDate(getWallClockDate(day)),
        changes: { dateOrder: order },
      }));
    case 'yearOrDay':
      return [
        {
          label: formatter.formatLocalDate(getWallClockDate(question.month), 'monthYear'),
          changes: { numberAfterMonth: 'year' },
        },
        { label: t('importProblems.dayWithoutYear'), changes: { numberAfterMonth: 'day' } },
      ];
    case 'decimalMark':
      return question.choices.map(({ mark, valueMicros }) => ({
        label: t(
          question.text.includes(mark)
            ? 'importProblems.withDecimals'
            : 'importProblems.withThousands',
          {
            value: formatter.formatUnambiguousNumber(toDecimalString(valueMicros)),
          },
        ),
        changes: { columnMarks: { ...options.columnMarks, [question.columnKey]: mark } },
      }));
    case 'seriesKind':
      return SERIES_KINDS.map((kind) => ({
        label: t(`import.kinds.${kind}`),
        changes: { seriesKinds: { ...options.seriesKinds, [question.seriesIds[0]]: kind } },
      }));
  }
}

/** Shows every plausible reading of an ambiguous cell. None is preselected. */
export function QuestionCard({
  draft,
  question,
}: {
  draft: ImportDraft;
  question: ImportQuestion;
}): ReactElement {
  const { t } = useTranslation();
  const answers = listAnswers(t, useFormatter(), question, draft.options);
  return (
    <Notice
      severity="warning"
      title={describeQuestion(t, question, draft.analysis.series)}
      message={t('importProblems.questionHint')}
    >
      {answers.map(({ label, changes }, index) => (
        <Button
          key={index}
          label={label}
          disabled={draft.isAnalyzing}
          onPress={() => draft.changeOptions(changes)}
        />
      ))}
    </Notice>
  );
}
