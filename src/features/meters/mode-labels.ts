import type { MeterMode } from '../../domain/meters/meter';

const READING_LABELS = {
  add: 'readings.add',
  addFor: 'meters.addReadingFor',
  edit: 'readings.edit',
  value: 'readings.value',
  none: 'meters.noReadings',
  last: 'meters.lastRead',
  listTitle: 'readings.listTitle',
  emptyList: 'readings.emptyList',
  deletionMessage: 'meters.deletion.message',
  priceHint: 'meterEditor.priceHint',
} as const;

/** The message keys that name what is entered for a meter. */
export const LABELS_BY_MODE = {
  counter: READING_LABELS,
  usage: READING_LABELS,
  virtual: READING_LABELS,
  tank: {
    add: 'tanks.addLevel',
    addFor: 'tanks.addLevelFor',
    edit: 'tanks.editLevel',
    value: 'tanks.level',
    none: 'meters.noReadings',
    last: 'meters.lastRead',
    listTitle: 'tanks.listTitle',
    emptyList: 'tanks.emptyList',
    deletionMessage: 'tanks.deletionMessage',
    priceHint: 'tanks.editor.priceHint',
  },
  vehicle: {
    add: 'vehicles.add',
    addFor: 'vehicles.addFor',
    edit: 'vehicles.edit',
    value: 'vehicles.odometer',
    none: 'vehicles.noFillUps',
    last: 'vehicles.lastFilled',
    listTitle: 'vehicles.listTitle',
    emptyList: 'vehicles.emptyList',
    deletionMessage: 'vehicles.deletionMessage',
    priceHint: 'vehicles.editor.priceHint',
  },
} as const satisfies Record<MeterMode, Record<keyof typeof READING_LABELS, string>>;
