import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ANALYSIS_UNITS } from '../../domain/export/export-options';
import { RANGE_PRESETS } from '../../domain/export/export-scope';
import { Card } from '../../ui/card';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormField } from '../../ui/form/form-field';
import { SegmentedField } from '../../ui/form/segmented-field';
import { SelectField } from '../../ui/form/select-field';
import { SwitchRow } from '../../ui/form/switch-field';
import type { ExportForm } from './export-form';

const FORMATS = ['pdf', 'csv'] as const;
const CSV_CONTENTS = ['readings', 'analysis'] as const;
const PDF_PARTS = ['includesCharts', 'includesCosts', 'includesReadings'] as const;
const DAY_FIELDS = ['firstDay', 'lastDay'] as const;

interface FieldsProps {
  control: Control<ExportForm>;
}

export function FormatField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="format"
      render={(field) => (
        <SegmentedField
          {...field}
          label={t('export.format')}
          hint={t(`export.formatHints.${field.value}`)}
          options={FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
        />
      )}
    />
  );
}

export function RangeFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const isCustom = useWatch({ control, name: 'rangePreset' }) === 'custom';
  const options = RANGE_PRESETS.map((value) => ({ value, label: t(`export.ranges.${value}`) }));
  return (
    <>
      <FormField
        control={control}
        name="rangePreset"
        render={(field) => <SelectField {...field} label={t('export.range')} options={options} />}
      />
      {isCustom &&
        DAY_FIELDS.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            render={(field) => <DateTimeField {...field} mode="date" label={t(`form.${name}`)} />}
          />
        ))}
    </>
  );
}

export function PdfFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isList>
      {PDF_PARTS.map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          render={(field) => <SwitchRow {...field} label={t(`export.${name}`)} />}
        />
      ))}
    </Card>
  );
}

export function CsvFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const csvContent = useWatch({ control, name: 'csvContent' });
  const contentOptions = CSV_CONTENTS.map((value) => ({
    value,
    label: t(`export.csvContents.${value}`),
    description: t(`export.csvHints.${value}`),
  }));
  const unitOptions = ANALYSIS_UNITS.map((value) => ({
    value,
    label: t(`export.analysisUnits.${value}`),
  }));
  return (
    <>
      <FormField
        control={control}
        name="csvContent"
        render={(field) => (
          <SelectField
            {...field}
            label={t('export.csvContent')}
            hint={t(`export.csvHints.${csvContent}`)}
            options={contentOptions}
          />
        )}
      />
      {csvContent === 'analysis' && (
        <FormField
          control={control}
          name="analysisUnit"
          render={(field) => (
            <SelectField {...field} label={t('export.analysisUnit')} options={unitOptions} />
          )}
        />
      )}
    </>
  );
}
