import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Household } from '../../domain/household';
import {
  analyzeImport,
  listOpenQuestions,
  type ImportAnalysis,
  type ImportOptions,
  type ImportQuestion,
} from '../../domain/import/analyze-import';
import { createCheckpoint } from '../../domain/import/checkpoint';
import type { ImportSource } from '../../domain/import/import-source';
import { listAssignments, type AssignmentChoices } from '../../domain/import/plan/assignments';
import type { PlanChoices } from '../../domain/import/plan/plan-counter';
import { planImport, type Assignment, type ImportPlan } from '../../domain/import/plan/plan-import';
import { useFormatter } from '../../i18n/formatter-context';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useDevice } from '../shell/services';
import { describeReadFailure, getDefaultMeterName } from './describe-import';

export interface OpenedFile {
  source: ImportSource;
  /** With nothing corrected by the user. */
  analysis: ImportAnalysis;
}

type Choices = AssignmentChoices & PlanChoices;

/** A file with the user's corrections, and the plan that follows from them. */
export interface ImportDraft {
  source: ImportSource;
  analysis: ImportAnalysis;
  options: ImportOptions;
  choices: Choices;
  assignments: Assignment[];
  questions: ImportQuestion[];
  plan: ImportPlan;
  /** True while `analysis` does not yet reflect `options`. */
  isAnalyzing: boolean;
  changeOptions: (changes: ImportOptions) => void;
  setChoice: <Name extends keyof Choices>(
    name: Name,
    key: string,
    value: Choices[Name][string],
  ) => void;
}

export function useImportDraft(
  file: OpenedFile,
  household: Household,
  preferredMeterId?: string,
): ImportDraft {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { createId } = useDevice();
  const showSnackbar = useSnackbar();
  const [options, setOptions] = useState<ImportOptions>({});
  const [analyzed, setAnalyzed] = useState({ options, analysis: file.analysis });
  const [choices, setChoices] = useState<Choices>({
    isSelected: {},
    targets: {},
    resolutions: {},
    runsBackwards: {},
  });
  const runningAnalysis = useRef<AbortController | null>(null);
  const { analysis } = analyzed;

  const applyOptions = async (newOptions: ImportOptions): Promise<void> => {
    runningAnalysis.current?.abort();
    runningAnalysis.current = new AbortController();
    const { signal } = runningAnalysis.current;
    setOptions(newOptions);
    try {
      const result = await analyzeImport(
        file.source,
        formatter.timeZone,
        newOptions,
        createCheckpoint({ signal }),
      );
      if (!signal.aborted) setAnalyzed({ options: newOptions, analysis: result });
    } catch (error) {
      if (signal.aborted) return;
      setOptions(analyzed.options);
      showSnackbar(describeReadFailure(t, formatter, error));
    }
  };

  const { assignments, plan } = useMemo(() => {
    const assignments = listAssignments(
      analysis,
      {
        household,
        preferredMeterId,
        getKindName: (kind, mode) => getDefaultMeterName(t, kind, mode),
      },
      choices,
    );
    return {
      assignments,
      plan: planImport(analysis, assignments, { household, now: Date.now(), createId, choices }),
    };
  }, [analysis, household, preferredMeterId, choices, createId, t]);

  return {
    source: file.source,
    analysis,
    options,
    choices,
    assignments,
    plan,
    questions: listOpenQuestions(analysis, new Set(assignments.map(({ series }) => series.id))),
    isAnalyzing: analyzed.options !== options,
    changeOptions: (changes) => void applyOptions({ ...options, ...changes }),
    setChoice: (name, key, value) =>
      setChoices((previous) => ({ ...previous, [name]: { ...previous[name], [key]: value } })),
  };
}
