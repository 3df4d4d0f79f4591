import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveEditedFields } from '../../db/record-writes';
import { listContracts } from '../../domain/billing/contract-queries';
import { MAX_NAME_LENGTH } from '../../domain/field-schemas';
import { countReadings, listExchanges } from '../../domain/household';
import { createMeter, hasPurchases, type Meter } from '../../domain/meters/meter';
import { hasMismatchedEntries } from '../../domain/meters/mismatched-entries';
import { getNextSortIndex } from '../../domain/records';
import { listRedirectedContracts } from '../../domain/solar/meter-flow';
import { useFormatter } from '../../i18n/formatter-context';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { useRouteMeter } from '../meters/meter-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useDevice } from '../shell/services';
import { useHousehold, useStore } from '../shell/store-context';
import { SolarSetupLink } from '../solar/solar-links';
import { TankFields } from '../tanks/tank-fields';
import { VehicleFields } from '../vehicles/vehicle-fields';
import { FuelModeField } from './fuel-fields';
import { KindPicker } from './kind-picker';
import { MeterDetailFields, UnitField } from './meter-detail-fields';
import {
  changeKind,
  createMeterFormSchema,
  suggestMeterName,
  toMeter,
  toMeterFormValues,
} from './meter-form';
import { PresetPicker } from './preset-picker';
import { SourceFields } from './source-fields';
import { StartValueFields } from './start-value-fields';

export function NewMeterScreen(): ReactElement {
  const { createId } = useDevice();
  const { meters } = useHousehold();
  const [meter] = useState(() =>
    createMeter({
      id: createId(),
      name: '',
      kind: 'electricity',
      createdAt: Date.now(),
      sortIndex: getNextSortIndex(meters),
    }),
  );
  return <MeterEditor meter={meter} isNew />;
}

export function EditMeterScreen(): ReactElement {
  const meter = useRouteMeter();
  return meter ? <MeterEditor meter={meter} isNew={false} /> : <NotFoundScreen />;
}

function MeterEditor({ meter, isNew }: { meter: Meter; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const household = useHousehold();
  const formatter = useFormatter();
  const { currency } = household.settings;
  // `meter` follows a sync, whereas the form keeps the values that it opened with.
  const [originalMeter] = useState(meter);
  const form = useValidatedForm(
    createMeterFormSchema(t, household, meter),
    toMeterFormValues(meter, formatter, currency),
  );
  const [kind, mode] = useWatch({ control: form.control, name: ['kind', 'mode'] });
  const otherMeters = household.meters.filter(({ id }) => id !== meter.id);
  const suggestedName = suggestMeterName(t, kind, otherMeters, mode);
  const hasHistory =
    countReadings(household, meter) > 0 || listExchanges(household, meter.id).length > 0;
  // Mismatched entries count again once the mode or the tariffs are changed back.
  const isModeLocked = hasHistory && !hasMismatchedEntries(household, meter);
  const hasContracts = listContracts(household, meter.id).length > 0;
  const offersFuelModes = kind === 'fuel' && mode !== 'virtual' && !isModeLocked && !hasContracts;

  const submission = useFormSubmit(form, async (values) => {
    const saved = toMeter(values, suggestedName, currency);
    await store.write(async (writer) => {
      await saveEditedFields(writer, 'meters', originalMeter, saved.meter);
      if (saved.meter.flow !== originalMeter.flow) {
        await writer.saveRecords('contracts', listRedirectedContracts(household, saved.meter));
      }
      await writer.saveReadings(saved.startReadings);
    });
    return navigateBack;
  });

  return (
    <FormScreen
      title={isNew ? t('meterEditor.newTitle') : t('meterEditor.editTitle')}
      submission={submission}
    >
      {mode !== 'virtual' && (
        <KindPicker
          value={kind}
          onChange={(newKind) => changeKind(form, newKind, { keepsUnit: hasHistory })}
        />
      )}
      {offersFuelModes && <FuelModeField form={form} />}
      <FormField
        control={form.control}
        name="name"
        render={(field) => (
          <TextField
            {...field}
            label={t('form.name')}
            placeholder={suggestedName}
            maxLength={MAX_NAME_LENGTH}
          />
        )}
      />
      {isNew && mode === 'counter' && <StartValueFields form={form} />}
      {mode === 'tank' && <TankFields form={form} hasHistory={hasHistory} />}
      {mode === 'vehicle' && !hasHistory && <VehicleFields form={form} />}
      {mode === 'virtual' && <SourceFields form={form} />}
      {mode === 'virtual' && <UnitField form={form} />}
      <MeterDetailFields form={form} hasHistory={isModeLocked} />
      {isNew && otherMeters.length > 0 && !hasPurchases({ mode }) && <PresetPicker form={form} />}
      {isNew && kind === 'electricity' && mode !== 'virtual' && <SolarSetupLink />}
    </FormScreen>
  );
}
