import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { CustomInterval } from '../../domain/charts/chart-interval';
import { Button } from '../../ui/button';
import { createDayRangeSchemas } from '../../ui/form/date-schema';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormField } from '../../ui/form/form-field';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { Dialog } from '../../ui/overlay/dialog';

interface CustomIntervalDialogProps {
  initialInterval: CustomInterval;
  onSubmit: (interval: CustomInterval) => void;
  onDismiss: () => void;
}

export function CustomIntervalDialog({
  initialInterval,
  onSubmit,
  onDismiss,
}: CustomIntervalDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(
    object(createDayRangeSchemas(t)),
    initialInterval,
  );
  const submitInterval = handleSubmit((interval) => {
    onDismiss();
    onSubmit(interval);
  });
  const buttons = (
    <>
      <Button label={t('charts.interval.apply')} onPress={() => void submitInterval()} />
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
    </>
  );
  return (
    <Dialog title={t('charts.interval.choose')} buttons={buttons} onDismiss={onDismiss}>
      {(['firstDay', 'lastDay'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          render={(field) => <DateTimeField {...field} mode="date" label={t(`form.${name}`)} />}
        />
      ))}
    </Dialog>
  );
}
