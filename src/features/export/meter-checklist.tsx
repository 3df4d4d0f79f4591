import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listExportableMeters } from '../../domain/export/export-scope';
import type { Meter } from '../../domain/meters/meter';
import { Card, Section } from '../../ui/card';
import { CheckboxRow } from '../../ui/form/checkbox-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { useHousehold } from '../shell/store-context';

interface MeterChecklistProps {
  /** The ids of the selected meters. */
  value: string[];
  onChange: (meterIds: string[]) => void;
}

export function MeterChecklist({ value, onChange }: MeterChecklistProps): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const meters = listExportableMeters(household);
  const describeMeter = ({ archived, groupId }: Meter): string | undefined =>
    archived ? t('export.archived') : household.groups.find(({ id }) => id === groupId)?.name;

  return (
    <Section title={t('export.meters')}>
      <Card isList>
        {meters.length > 2 && (
          <CheckboxRow
            label={t('export.allMeters')}
            value={meters.every(({ id }) => value.includes(id))}
            onChange={(isChecked) => onChange(isChecked ? meters.map(({ id }) => id) : [])}
          />
        )}
        {meters.map((meter) => (
          <CheckboxRow
            key={meter.id}
            label={meter.name}
            hint={describeMeter(meter)}
            leading={<MeterAvatar meter={meter} size={32} />}
            value={value.includes(meter.id)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...value, meter.id] : value.filter((id) => id !== meter.id))
            }
          />
        ))}
      </Card>
    </Section>
  );
}
