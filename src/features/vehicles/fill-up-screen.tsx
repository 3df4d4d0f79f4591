import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import { toUnits } from '../../domain/numbers/micros';
import { getDistanceUnit } from '../../domain/vehicles/distance-unit';
import type { FillUp } from '../../domain/vehicles/fill-up';
import { getVehicleLog } from '../../domain/vehicles/vehicle-log';
import { useFormatter } from '../../i18n/formatter-context';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import { InstantField } from '../../ui/form/instant-field';
import { MoreSection } from '../../ui/form/more-section';
import { NoteField } from '../../ui/form/note-field';
import { NumberField } from '../../ui/form/number-field';
import { SegmentedField } from '../../ui/form/segmented-field';
import { SwitchField } from '../../ui/form/switch-field';
import { useRouteMeter } from '../meters/meter-routes';
import { CostField } from '../purchases/cost-field';
import { useRoutePurchase } from '../purchases/purchase-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useHousehold } from '../shell/store-context';
import { DeleteRecordButton } from '../shell/undoable-delete-button';
import { useFillUpForm } from './use-fill-up-form';

// These decide that 50.400 is fifty thousand on an odometer and about fifty as an amount.
const TYPICAL_ODOMETER = 50_000;
const TYPICAL_AMOUNT = 30;

export function FillUpScreen(): ReactElement {
  const meter = useRouteMeter();
  const { stored, isMissing } = useRoutePurchase(useHousehold().fillUps);
  if (meter?.mode !== 'vehicle' || isMissing) return <NotFoundScreen />;
  return <FillUpForm meter={meter} stored={stored} />;
}

export function FillUpForm({ meter, stored }: { meter: Meter; stored?: FillUp }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { form, submission } = useFillUpForm(meter, stored);
  const { control } = form;
  const [amount, time, isFull] = useWatch({ control, name: ['amount', 'time', 'isFull'] });
  const distanceUnit = getDistanceUnit(meter);
  const previous = getVehicleLog(useHousehold(), meter).fillUps.findLast(
    ({ id, purchasedAt }) => id !== stored?.id && purchasedAt <= (time.instant ?? Infinity),
  );
  const previousHint =
    previous &&
    t('readings.previous', {
      value: formatter.formatDelta(previous.odometerMicros, distanceUnit),
      date: formatter.formatDate(previous.purchasedAt),
    });

  const deleteButton = stored && (
    <DeleteRecordButton
      label={t('vehicles.delete')}
      confirmation={t('vehicles.deleted')}
      submission={submission}
      collection="fillUps"
      record={stored}
    />
  );
  return (
    <FormScreen
      title={stored ? t('vehicles.edit') : t('vehicles.add')}
      subtitle={meter.name}
      submission={submission}
      actions={deleteButton}
    >
      <FormField
        control={control}
        name="odometer"
        render={(field) => (
          <NumberField
            {...field}
            isLarge
            autoFocus={!stored}
            label={t('vehicles.odometer')}
            hint={previousHint}
            suffix={distanceUnit}
            expectedDecimals={0}
            referenceValue={previous ? toUnits(previous.odometerMicros) : TYPICAL_ODOMETER}
            onSubmitEditing={() => form.setFocus('amount')}
          />
        )}
      />
      <FormField
        control={control}
        name="amount"
        render={(field) => (
          <NumberField
            {...field}
            label={t('purchases.amount')}
            suffix={meter.unit}
            expectedDecimals={meter.decimals}
            referenceValue={TYPICAL_AMOUNT}
            onSubmitEditing={() => form.setFocus('cost')}
          />
        )}
      />
      <FormField
        control={control}
        name="cost"
        render={(field) => (
          <CostField
            {...field}
            amount={amount.value}
            unit={meter.unit}
            onSubmitEditing={submission.submitForm}
          />
        )}
      />
      <FormField
        control={control}
        name="isFull"
        render={({ value, onChange }) => (
          <SegmentedField
            label={t('vehicles.fill')}
            hint={isFull ? undefined : t('vehicles.partialHint')}
            options={[
              { value: true, label: t('vehicles.full') },
              { value: false, label: t('vehicles.partial') },
            ]}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="time"
        render={(field) => <InstantField {...field} label={t('form.date')} />}
      />
      <MoreSection description={t('vehicles.moreDescription')}>
        <FormField control={control} name="note" render={(field) => <NoteField {...field} />} />
        <FormField
          control={control}
          name="followsMissed"
          render={(field) => (
            <SwitchField
              {...field}
              label={t('vehicles.followsMissed')}
              hint={t('vehicles.followsMissedHint')}
            />
          )}
        />
      </MoreSection>
    </FormScreen>
  );
}
