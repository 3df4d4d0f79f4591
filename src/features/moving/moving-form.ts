import type { TFunction } from 'i18next';
import { object, type AnyObjectSchema } from 'yup';

import type { Household } from '../../domain/household';
import { listActiveMeters, listMeterSections } from '../../domain/meters/arrangement';
import type { Meter } from '../../domain/meters/meter';
import { isHandedOver } from '../../domain/moving/handover';
import type { LocalDate } from '../../domain/time/local-date';
import { createDateSchema } from '../../ui/form/date-schema';
import type { Option } from '../../ui/form/select-sheet';

export const MAX_ADDRESS_LENGTH = 200;

const ALL_METERS_KEY = 'all';

export interface MovingForm {
  /** The `value` of one of `listGroupOptions`. */
  groupKey: string;
  date: LocalDate;
  address: string;
  outgoingName: string;
  incomingName: string;
  remarks: string;
}

export interface GroupOption extends Option<string> {
  meters: Meter[];
}

/** Starts with all meters. Empty if no meter can be handed over. */
export function listGroupOptions(t: TFunction, household: Household): GroupOption[] {
  const options = [
    { value: ALL_METERS_KEY, label: t('export.allMeters'), meters: listActiveMeters(household) },
    ...listMeterSections(household).map(({ group, meters }) => ({
      value: `group/${group?.id ?? ''}`,
      label: group?.name ?? t('moving.withoutGroup'),
      meters,
    })),
  ].filter(({ meters }) => meters.some(isHandedOver));
  // A single group is the same as all meters.
  return options.length === 2 ? options.slice(0, 1) : options;
}

export function createMovingForm(today: LocalDate): MovingForm {
  return {
    groupKey: ALL_METERS_KEY,
    date: today,
    address: '',
    outgoingName: '',
    incomingName: '',
    remarks: '',
  };
}

export function createMovingSchema(t: TFunction): AnyObjectSchema {
  return object({ date: createDateSchema(t, { isRequired: true }) });
}
