import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { undoImport, writeImport } from '../../db/import-writes';
import type { Writer } from '../../db/writer';
import type { Household } from '../../domain/household';
import type { ImportPlan } from '../../domain/import/plan/plan-import';
import type { JobControl } from '../../domain/job-control';
import { describeWriteFailure } from '../../i18n/describe-failure';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { useHousehold, useStore } from '../shell/store-context';

interface ImportCommit {
  /** The household to plan against. From the start of a write, it stays as it was before. */
  household: Household;
  importedPlan: ImportPlan | null;
  failureMessage: string | null;
  commitPlan: (plan: ImportPlan) => Promise<void>;
  undoPlan: (plan: ImportPlan) => Promise<void>;
  dialog: ReactElement | null;
}

export function useImportCommit(): ImportCommit {
  const { t } = useTranslation();
  const store = useStore();
  const currentHousehold = useHousehold();
  const showSnackbar = useSnackbar();
  const { runJob, dialog } = useJobDialog();
  const [householdBeforeImport, setHouseholdBeforeImport] = useState<Household | null>(null);
  const [importedPlan, setImportedPlan] = useState<ImportPlan | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const isFrozen = dialog !== null || importedPlan !== null;
  const household = isFrozen && householdBeforeImport ? householdBeforeImport : currentHousehold;

  const runWrite = async (
    title: string,
    operation: (writer: Writer, control: JobControl) => Promise<void>,
    onCommit: () => void,
  ): Promise<void> => {
    setFailureMessage(null);
    try {
      await runJob(title, async (control) => {
        await store.write((writer) => operation(writer, control));
        onCommit();
      });
    } catch (error) {
      setFailureMessage(describeWriteFailure(t, error));
    }
  };

  const commitPlan = (plan: ImportPlan): Promise<void> => {
    setHouseholdBeforeImport(household);
    return runWrite(
      t('import.importing'),
      (writer, control) => writeImport(writer, plan, control),
      () => setImportedPlan(plan),
    );
  };
  const undoPlan = (plan: ImportPlan): Promise<void> =>
    runWrite(
      t('import.result.undoing'),
      (writer, control) =>
        undoImport(
          writer,
          plan,
          { beforeImport: household, current: store.getHousehold() },
          control,
        ),
      () => {
        setHouseholdBeforeImport(null);
        setImportedPlan(null);
        showSnackbar(t('import.result.undone'));
      },
    );
  return { household, importedPlan, failureMessage, commitPlan, undoPlan, dialog };
}
