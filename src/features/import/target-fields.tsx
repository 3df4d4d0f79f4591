import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../domain/field-schemas';
import { findMeter } from '../../domain/household';
import type { Assignment } from '../../domain/import/plan/plan-import';
import {
  listCompatibleMeters,
  MODE_BY_SERIES_KIND,
  type ImportTarget,
} from '../../domain/import/plan/targets';
import { SERIES_KINDS, type ImportSeries } from '../../domain/import/series/import-series';
import {
  hasPurchases,
  KIND_DEFAULTS,
  listTariffs,
  METER_KINDS,
  type MeterKind,
} from '../../domain/meters/meter';
import { TARIFFS, type Tariff } from '../../domain/readings/reading';
import { sortRecords } from '../../domain/records';
import { toMeterOption } from '../../ui/form/meter-option';
import { SelectField } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { useHousehold } from '../shell/store-context';
import { getDefaultMeterName } from './describe-import';
import type { ImportDraft } from './use-import-draft';

export function TargetFields({
  draft,
  assignment,
}: {
  draft: ImportDraft;
  assignment: Assignment;
}): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const { series, target } = assignment;
  const { newMeter } = target;
  const changeTarget = (changes: Partial<ImportTarget>): void =>
    draft.setChoice('targets', series.id, { ...target, ...changes });
  const changeNewMeter = (changes: Partial<typeof newMeter>): void =>
    changeTarget({ newMeter: { ...newMeter, ...changes } });

  const listTargetTariffs = (meterId: string | null): readonly Tariff[] => {
    const meter = findMeter(household, meterId ?? '');
    return meter ? listTariffs(meter) : TARIFFS;
  };
  const changeMeter = (meterId: string | null): void => {
    const tariffs = listTargetTariffs(meterId);
    changeTarget({ meterId, tariff: tariffs.includes(series.tariff) ? series.tariff : tariffs[0] });
  };
  /** Also changes the name and the unit, where they only were the previous kind's defaults. */
  const changeKind = (kind: MeterKind): void =>
    changeNewMeter({
      kind,
      name:
        newMeter.name === getDefaultMeterName(t, newMeter.kind)
          ? getDefaultMeterName(t, kind)
          : newMeter.name,
      unit:
        !series.unit && newMeter.unit === KIND_DEFAULTS[newMeter.kind].unit
          ? KIND_DEFAULTS[kind].unit
          : newMeter.unit,
    });

  const tariffs = listTargetTariffs(target.meterId);
  return (
    <>
      <SelectField<string | null>
        label={t('import.target.meter')}
        options={[
          { value: null, label: t('import.target.newMeter') },
          ...sortRecords(listCompatibleMeters(household, series)).map(toMeterOption),
        ]}
        value={target.meterId}
        onChange={changeMeter}
      />
      {target.meterId === null && (
        <>
          <SelectField
            label={t('import.target.kind')}
            options={METER_KINDS.map((kind) => ({
              value: kind,
              label: t(`meterEditor.kinds.${kind}`),
            }))}
            value={newMeter.kind}
            onChange={changeKind}
          />
          <TextField
            label={t('import.target.name')}
            error={newMeter.name.trim() === '' ? t('import.target.nameMissing') : undefined}
            maxLength={MAX_NAME_LENGTH}
            value={newMeter.name}
            onChange={(name) => changeNewMeter({ name })}
          />
          <TextField
            label={t('import.roles.unit')}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_UNIT_LENGTH}
            value={newMeter.unit}
            onChange={(unit) => changeNewMeter({ unit })}
          />
        </>
      )}
      {tariffs.length > 1 && !hasPurchases({ mode: MODE_BY_SERIES_KIND[series.kind] }) && (
        <SelectField
          label={t('import.roles.tariff')}
          hint={
            target.meterId === null && target.tariff !== 'single'
              ? t('import.target.tariffHint')
              : undefined
          }
          options={tariffs.map((tariff) => ({
            value: tariff,
            label: t(`readings.tariff.${tariff}`),
          }))}
          value={target.tariff}
          onChange={(tariff) => changeTarget({ tariff })}
        />
      )}
    </>
  );
}

export function SeriesKindField({
  draft,
  series,
}: {
  draft: ImportDraft;
  series: ImportSeries;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('import.valuesAre')}
      options={SERIES_KINDS.map((kind) => ({ value: kind, label: t(`import.kinds.${kind}`) }))}
      value={series.kind}
      onChange={(kind) =>
        draft.changeOptions({ seriesKinds: { ...draft.options.seriesKinds, [series.id]: kind } })
      }
    />
  );
}
