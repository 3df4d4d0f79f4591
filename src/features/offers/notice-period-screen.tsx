import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type AnyObjectSchema } from 'yup';

import type { Writer } from '../../db/writer';
import type { Contract } from '../../domain/billing/contract';
import { getDeadlineDismissalId, suggestNoticePeriod } from '../../domain/offers/notice-deadlines';
import {
  getNoticeDeadline,
  NOTICE_DURATION_KEYS,
  NOTICE_DURATIONS,
  type NoticePeriod,
} from '../../domain/offers/notice-period';
import { isLocalDate, type LocalDate } from '../../domain/time/local-date';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/formatter-context';
import { createDateSchema } from '../../ui/form/date-schema';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormField } from '../../ui/form/form-field';
import { FormScreen } from '../../ui/form/form-screen';
import { SelectField } from '../../ui/form/select-field';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { useRouteContract } from '../billing/billing-routes';
import { PermissionNotice } from '../reminders/permission-notice';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useDevice } from '../shell/services';
import { useStore } from '../shell/store-context';
import { UndoableDeleteButton } from '../shell/undoable-delete-button';
import { useToday } from '../shell/use-today';

function createNoticePeriodSchema(
  t: TFunction,
  { formatLocalDate }: Formatter,
  { endsOn }: Contract,
  today: LocalDate,
): AnyObjectSchema {
  const findError = (noticePeriod: NoticePeriod): string | null => {
    if (endsOn !== null && endsOn < noticePeriod.termEndsOn)
      return t('offers.notice.afterContractEnd', { date: formatLocalDate(endsOn) });
    const lastDay = getNoticeDeadline(noticePeriod);
    if (lastDay >= today) return null;
    const passed = t('offers.notice.passed', { date: formatLocalDate(lastDay) });
    return `${passed}. ${t('offers.notice.passedHint')}`;
  };
  return object({
    termEndsOn: createDateSchema(t, { isRequired: true }).test('deadline', (date, context) => {
      const message = isLocalDate(date) ? findError(context.parent as NoticePeriod) : null;
      return message === null || context.createError({ message });
    }),
  });
}

export function NoticePeriodScreen(): ReactElement {
  const subject = useRouteContract();
  if (!subject) return <NotFoundScreen />;
  return <NoticePeriodForm contract={subject.contract} meterName={subject.meter.name} />;
}

interface NoticePeriodFormProps {
  contract: Contract;
  meterName: string;
}

function NoticePeriodForm({ contract, meterName }: NoticePeriodFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const formatter = useFormatter();
  const today = useToday();
  const { notifications } = useDevice();
  // Read once, so that the delete button stays mounted to navigate away.
  const [storedPeriod] = useState(contract.noticePeriod);
  const schema = createNoticePeriodSchema(t, formatter, contract, today);
  const form = useValidatedForm(
    schema,
    storedPeriod ?? suggestNoticePeriod(contract, today, formatter.timeZone),
  );
  const { control } = form;
  const [termEndsOn, duration] = useWatch({ control, name: ['termEndsOn', 'duration'] });
  const typedPeriod = { termEndsOn, duration };

  const savePeriod = (writer: Writer, noticePeriod: NoticePeriod | null): Promise<void> =>
    writer.saveRecords('contracts', [{ ...contract, noticePeriod }]);
  const submission = useFormSubmit(form, async (values) => {
    await store.write(async (writer) => {
      await savePeriod(writer, values);
      await writer.deleteRecords('dismissals', [getDeadlineDismissalId(contract.id)]);
    });
    return navigateBack;
  });

  const durationOptions = NOTICE_DURATION_KEYS.map((value) => {
    const { unit, count } = NOTICE_DURATIONS[value];
    return { value, label: t(`offers.notice.durations.${unit}`, { count }) };
  });
  const deleteButton = storedPeriod && (
    <UndoableDeleteButton
      label={t('offers.notice.remove')}
      confirmation={t('offers.notice.removed')}
      submission={submission}
      deleteRows={(writer) => savePeriod(writer, null)}
      restoreRows={(writer) => savePeriod(writer, storedPeriod)}
    />
  );
  return (
    <FormScreen
      title={t('offers.notice.title')}
      subtitle={meterName}
      submission={submission}
      actions={deleteButton}
    >
      <FormField
        control={control}
        name="termEndsOn"
        render={(field) => (
          <DateTimeField
            {...field}
            mode="date"
            label={t('offers.notice.termEndsOn')}
            hint={t('offers.notice.termEndsOnHint')}
          />
        )}
      />
      <FormField
        control={control}
        name="duration"
        render={({ value, onChange }) => (
          <SelectField
            label={t('offers.notice.title')}
            options={durationOptions}
            value={value}
            onChange={(newDuration) => {
              onChange(newDuration);
              void form.trigger('termEndsOn');
            }}
          />
        )}
      />
      {schema.isValidSync(typedPeriod, { strict: true }) && (
        <Notice
          title={t('offers.notice.deadline', {
            date: formatter.formatLocalDate(getNoticeDeadline(typedPeriod)),
          })}
          message={t(`offers.notice.${notifications ? 'phoneDelivery' : 'browserDelivery'}`)}
        />
      )}
      <PermissionNotice hasReminders={Boolean(storedPeriod)} />
    </FormScreen>
  );
}
