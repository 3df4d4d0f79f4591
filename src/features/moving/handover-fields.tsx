import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/field-schemas';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormField } from '../../ui/form/form-field';
import { MoreSection } from '../../ui/form/more-section';
import { SelectField } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { MAX_ADDRESS_LENGTH, type GroupOption, type MovingForm } from './moving-form';

const NAME_FIELDS = ['outgoingName', 'incomingName'] as const;

interface HandoverFieldsProps {
  control: Control<MovingForm>;
  groupOptions: GroupOption[];
}

export function HandoverFields({ control, groupOptions }: HandoverFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {groupOptions.length > 1 && (
        <FormField
          control={control}
          name="groupKey"
          render={(field) => (
            <SelectField {...field} label={t('moving.group')} options={groupOptions} />
          )}
        />
      )}
      <FormField
        control={control}
        name="date"
        render={(field) => <DateTimeField {...field} mode="date" label={t('handover.date')} />}
      />
      <FormField
        control={control}
        name="address"
        render={(field) => (
          <TextField
            {...field}
            label={t('handover.address')}
            hint={t('moving.blankHint')}
            multiline
            autoComplete="street-address"
            maxLength={MAX_ADDRESS_LENGTH}
          />
        )}
      />
      <MoreSection title={t('moving.more')}>
        {NAME_FIELDS.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            render={(field) => (
              <TextField
                {...field}
                label={t(`handover.${name}`)}
                autoCapitalize="words"
                maxLength={MAX_NAME_LENGTH}
              />
            )}
          />
        ))}
        <FormField
          control={control}
          name="remarks"
          render={(field) => (
            <TextField
              {...field}
              label={t('handover.remarks')}
              multiline
              maxLength={MAX_NOTE_LENGTH}
            />
          )}
        />
      </MoreSection>
    </>
  );
}
