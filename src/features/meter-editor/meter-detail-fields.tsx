import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_UNIT_LENGTH } from '../../domain/field-schemas';
import { FormField } from '../../ui/form/form-field';
import { MoreSection } from '../../ui/form/more-section';
import { PriceField } from '../../ui/form/price-field';
import { TextField } from '../../ui/form/text-field';
import { LABELS_BY_MODE } from '../meters/mode-labels';
import { useHousehold } from '../shell/store-context';
import { StyleFields } from '../styling/style-fields';
import { GroupField } from './group-field';
import type { MeterForm } from './meter-form';
import { RecordingFields } from './recording-fields';

interface DetailFieldsProps {
  form: MeterForm;
  /** Locks the settings that determine what stored values mean. */
  hasHistory: boolean;
}

export function MeterDetailFields({ form, hasHistory }: DetailFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useHousehold().settings;
  const { control } = form;
  const [mode, unit] = useWatch({ control, name: ['mode', 'unit'] });
  return (
    <MoreSection
      description={t('meterEditor.moreDescription')}
      hasError={'pricePerUnit' in form.formState.errors}
    >
      {mode !== 'virtual' && (
        <UnitField form={form} hint={hasHistory ? t('meterEditor.unitHint') : undefined} />
      )}
      <FormField
        control={control}
        name="pricePerUnit"
        render={(field) => (
          <PriceField
            {...field}
            label={t('meterEditor.price')}
            hint={t(LABELS_BY_MODE[mode].priceHint)}
            priceUnit={{ currency, unit }}
          />
        )}
      />
      <FormField
        control={control}
        name="groupId"
        render={(field) => <GroupField {...field} label={t('meterEditor.group')} />}
      />
      {(mode === 'counter' || mode === 'usage') && (
        <RecordingFields form={form} hasHistory={hasHistory} />
      )}
      <StyleFields form={form} />
    </MoreSection>
  );
}

export function UnitField({ form, hint }: { form: MeterForm; hint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={form.control}
      name="unit"
      render={(field) => (
        <TextField
          {...field}
          label={t('meterEditor.unit')}
          hint={hint}
          maxLength={MAX_UNIT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    />
  );
}
