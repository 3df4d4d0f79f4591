import Archive from 'lucide-react-native/icons/archive';
import Truck from 'lucide-react-native/icons/truck';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listHandoverMeters } from '../../domain/moving/handover';
import { planMoveOut } from '../../domain/moving/move-out';
import { Card } from '../../ui/card';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TwoColumns } from '../../ui/two-columns';
import { ExportFooter } from '../export/export-footer';
import { NoMetersState } from '../export/no-meters-state';
import { useFileExport } from '../export/use-file-export';
import { openDestination } from '../shell/destinations';
import { useHousehold } from '../shell/store-context';
import { useToday } from '../shell/use-today';
import { createHandoverFile } from './create-handover-file';
import { HandoverFields } from './handover-fields';
import { HandoverReadings } from './handover-readings';
import { createMovingForm, createMovingSchema, listGroupOptions } from './moving-form';
import { getMoveOutAction, useMoveOut } from './use-move-out';

export function MovingScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const today = useToday();
  const confirmMoveOut = useMoveOut();
  const { exportFile, dialog } = useFileExport();
  const schema = createMovingSchema(t);
  const form = useValidatedForm(schema, createMovingForm(today));
  const [groupKey, date] = form.watch(['groupKey', 'date']);
  const { isDirty, errors } = form.formState;

  // Leaving waits for a render, so that the guard is off by then.
  const [hasMovedOut, setHasMovedOut] = useState(false);
  useDiscardGuard(isDirty && !hasMovedOut);
  useEffect(() => {
    if (hasMovedOut) openDestination('/');
  }, [hasMovedOut]);

  const groupOptions = listGroupOptions(t, household);
  const group = groupOptions.find(({ value }) => value === groupKey) ?? groupOptions.at(0);
  if (!group) {
    return (
      <Screen title={t('moving.title')}>
        <NoMetersState icon={Truck} message={t('moving.empty')} />
      </Screen>
    );
  }

  const plan = schema.isValidSync({ date })
    ? planMoveOut(household, group.meters, { date, today })
    : null;
  const handoverMeters = plan ? listHandoverMeters(household, group.meters, date) : [];
  const moveOutAction = plan && getMoveOutAction(plan);

  const offerMoveOut = async (): Promise<void> => {
    if (plan) setHasMovedOut(await confirmMoveOut(plan));
  };
  const submitForm = form.handleSubmit(async (values) => {
    if (!(await exportFile((job) => createHandoverFile(job, handoverMeters, values)))) return;
    form.reset(values);
    await offerMoveOut();
  });

  const footer = (
    <ExportFooter label={t('moving.submit')} errors={errors} onSubmit={() => void submitForm()} />
  );
  return (
    <Screen width="wide" title={t('moving.title')} footer={footer}>
      <TwoColumns
        first={
          <>
            <Text variant="bodyLarge" tone="muted">
              {t('moving.introduction')}
            </Text>
            <HandoverFields control={form.control} groupOptions={groupOptions} />
          </>
        }
        second={
          <>
            {plan && <HandoverReadings meters={handoverMeters} date={date} today={today} />}
            {moveOutAction && (
              <Card isList>
                <ListRow
                  icon={Archive}
                  title={t('moving.afterwards')}
                  description={t(`moving.actionHints.${moveOutAction}`)}
                  onPress={() => void offerMoveOut()}
                />
              </Card>
            )}
          </>
        }
      />
      {dialog}
    </Screen>
  );
}
