import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findExportProblem } from '../../domain/export/export-options';
import { countExportedReadings, MAX_PDF_READINGS } from '../../domain/export/export-scope';
import { useFormatter } from '../../i18n/formatter-context';
import { FormField } from '../../ui/form/form-field';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { usePrompt } from '../../ui/overlay/prompt';
import { Screen } from '../../ui/screen';
import { TwoColumns } from '../../ui/two-columns';
import { useRouteMeter } from '../meters/meter-routes';
import { useHousehold } from '../shell/store-context';
import { useToday } from '../shell/use-today';
import { createExportFile } from './create-export-file';
import { CsvFields, FormatField, PdfFields, RangeFields } from './export-fields';
import { ExportFooter } from './export-footer';
import {
  createExportForm,
  createExportSchema,
  toExportScope,
  type ExportForm,
} from './export-form';
import { MeterChecklist } from './meter-checklist';
import { NoMetersState } from './no-meters-state';
import { useFileExport } from './use-file-export';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  if (useHousehold().meters.length > 0) return <ExportFormScreen />;
  return (
    <Screen title={t('export.title')}>
      <NoMetersState icon={Share} message={t('export.empty.message')} />
    </Screen>
  );
}

function ExportFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const showPrompt = usePrompt();
  const { exportFile, dialog } = useFileExport();
  const { control, formState, handleSubmit, watch } = useValidatedForm(
    createExportSchema(t),
    createExportForm(household, useRouteMeter(), today),
  );
  const format = watch('format');

  const exportValues = async (values: ExportForm): Promise<void> => {
    const scope = toExportScope(household, values, today);
    const problem = findExportProblem(scope, values);
    if (!problem) {
      await exportFile((job) => createExportFile(job, scope, values));
      return;
    }
    const choice = await showPrompt({
      title: t(`export.problems.${problem}.title`),
      message: t(`export.problems.${problem}.message`, {
        readingCount: formatNumber(countExportedReadings(scope)),
        limit: formatNumber(MAX_PDF_READINGS),
      }),
      choices:
        problem === 'tooManyReadings'
          ? [{ value: 'omitReadings', label: t('export.omitReadings') }]
          : [],
    });
    if (choice) await exportValues({ ...values, includesReadings: false });
  };
  const submitForm = handleSubmit(exportValues);

  const footer = (
    <ExportFooter
      label={t(`export.submit.${format}`)}
      errors={formState.errors}
      onSubmit={() => void submitForm()}
    />
  );
  return (
    <Screen width="wide" title={t('export.title')} footer={footer}>
      <TwoColumns
        first={
          <>
            <FormatField control={control} />
            <RangeFields control={control} />
            {format === 'pdf' ? <PdfFields control={control} /> : <CsvFields control={control} />}
          </>
        }
        second={
          <FormField
            control={control}
            name="meterIds"
            render={(field) => <MeterChecklist {...field} />}
          />
        }
      />
      {dialog}
    </Screen>
  );
}
