import { range as listIntegers } from 'd3-array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../domain/field-schemas';
import { listExchanges } from '../../domain/household';
import { MAX_DECIMALS, MAX_WHOLE_DIGITS } from '../../domain/numbers/micros';
import { FormField } from '../../ui/form/form-field';
import { MoreSection } from '../../ui/form/more-section';
import { EMPTY_NUMBER_INPUT } from '../../ui/form/number-input';
import { PriceField } from '../../ui/form/price-field';
import { SelectField } from '../../ui/form/select-field';
import type { Option } from '../../ui/form/select-sheet';
import { SwitchField } from '../../ui/form/switch-field';
import { TextField } from '../../ui/form/text-field';
import { LABELS_BY_MODE } from '../meters/mode-labels';
import { useHousehold } from '../shell/store-context';
import { FlowField } from '../solar/flow-field';
import { ColorPicker } from '../styling/color-picker';
import { IconPicker } from '../styling/icon-picker';
import { GroupField } from './group-field';
import type { MeterForm } from './meter-form';

const SELECTABLE_MODES = ['counter', 'usage'] as const;

function listIntegerOptions(minimum: number, maximum: number): Option<number>[] {
  return listIntegers(minimum, maximum + 1).map((value) => ({ value, label: String(value) }));
}

interface DetailFieldsProps {
  form: MeterForm;
  /** Locks the settings that determine what stored values mean. */
  hasHistory: boolean;
}

export function MeterDetailFields({ form, hasHistory }: DetailFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useHousehold().settings;
  const { control } = form;
  const [mode, unit, icon] = useWatch({ control, name: ['mode', 'unit', 'icon'] });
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
      <FormField
        control={control}
        name="color"
        render={(field) => <ColorPicker {...field} label={t('styling.color')} icon={icon} />}
      />
      <FormField
        control={control}
        name="icon"
        render={(field) => <IconPicker {...field} label={t('styling.icon')} />}
      />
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

/** Carries a start value that is already typed over to the field that replaces its own. */
function moveStartValue(form: MeterForm, hasTariffs: boolean): void {
  const { single, high } = form.getValues('startValues');
  form.setValue('startValues.single', hasTariffs ? EMPTY_NUMBER_INPUT : high);
  form.setValue('startValues.high', hasTariffs ? single : EMPTY_NUMBER_INPUT);
  form.setValue('startValues.low', EMPTY_NUMBER_INPUT);
}

function RecordingFields({ form, hasHistory }: DetailFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [id, mode] = useWatch({ control, name: ['id', 'mode'] });
  const hasExchanges = listExchanges(useHousehold(), id).length > 0;
  const lockedHint = hasHistory ? t('meterEditor.lockedHint') : undefined;
  const modeOptions = SELECTABLE_MODES.map((value) => ({
    value,
    label: t(`meterEditor.modes.${value}.label`),
    description: t(`meterEditor.modes.${value}.description`),
  }));
  const wholeDigitOptions = [
    { value: null, label: t('meterEditor.automatic') },
    ...listIntegerOptions(3, MAX_WHOLE_DIGITS),
  ];
  return (
    <>
      <FormField
        control={control}
        name="serial"
        render={(field) => (
          <TextField
            {...field}
            label={hasExchanges ? t('meterEditor.firstSerial') : t('meterEditor.serial')}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
          />
        )}
      />
      <FormField
        control={control}
        name="mode"
        render={(field) => (
          <SelectField
            {...field}
            label={t('meterEditor.mode')}
            options={modeOptions}
            disabled={hasHistory}
            hint={lockedHint}
          />
        )}
      />
      <FlowField form={form} />
      <FormField
        control={control}
        name="decimals"
        render={(field) => (
          <SelectField
            {...field}
            label={t('meterEditor.decimals')}
            options={listIntegerOptions(0, MAX_DECIMALS)}
          />
        )}
      />
      {mode === 'counter' && (
        <FormField
          control={control}
          name="wholeDigits"
          render={(field) => (
            <SelectField
              {...field}
              label={t('meterEditor.wholeDigits')}
              hint={t('meterEditor.wholeDigitsHint')}
              options={wholeDigitOptions}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="hasTariffs"
        render={({ value, onChange }) => (
          <SwitchField
            label={t('meterEditor.hasTariffs')}
            hint={lockedHint ?? t('meterEditor.hasTariffsHint')}
            disabled={hasHistory}
            value={value}
            onChange={(hasTariffs) => {
              moveStartValue(form, hasTariffs);
              onChange(hasTariffs);
            }}
          />
        )}
      />
      <FormField
        control={control}
        name="mayRunBackwards"
        render={(field) => (
          <SwitchField
            {...field}
            label={t('meterEditor.mayRunBackwards')}
            hint={t('meterEditor.mayRunBackwardsHint')}
          />
        )}
      />
    </>
  );
}
