import {
  describeMonths,
  describePeriod,
  parseLocal,
} from '../../../../test/support/household-fixture';
import { importFile, openStoreWith, previewFile } from '../../../../test/support/import-fixture';
import { getMeterCurve } from '../../curve/meter-curve';
import { toMicros } from '../../numbers/micros';

async function importCurve(text: string) {
  const store = await openStoreWith();
  await importFile(store, text);
  return getMeterCurve(store.getHousehold(), store.getHousehold().meters[0]);
}

describe('use per period', () => {
  test('case 37: months hold their use, and a missing month is no data', async () => {
    const curve = await importCurve('2025-01,310\n2025-02,280\n2025-04,300');
    expect(describeMonths(curve, '2025-01', '2025-02', '2025-03', '2025-04')).toEqual([
      '310',
      '280',
      'no data',
      '300',
    ]);
  });

  test('case 37: a bill covers the time since the bill before it', async () => {
    const curve = await importCurve('2025-01-11,90\n2025-02-10,60');
    expect(describeMonths(curve, '2024-12', '2025-01', '2025-02')).toEqual([
      '60 partial',
      '72',
      '18 partial',
    ]);
  });

  test('missing bills leave a gap', async () => {
    const curve = await importCurve(
      'Date,Usage\n2025-01-11,90\n2025-02-10,60\n2025-03-12,70\n2025-06-10,30',
    );
    expect(describeMonths(curve, '2025-04')).toEqual(['no data']);
  });

  test('an end date includes its day unless the next period starts on it', async () => {
    const curve = await importCurve(
      'Von;Bis;Verbrauch\n01.01.2025;31.01.2025;310\n01.02.2025;28.02.2025;280',
    );
    expect(describeMonths(curve, '2025-01', '2025-02')).toEqual(['310', '280']);
  });

  test('a period can stand in one cell', async () => {
    const curve = await importCurve('Zeitraum;Verbrauch\n01.01.2025 - 31.01.2025;310');
    expect(describeMonths(curve, '2025-01')).toEqual(['310']);
  });

  test('a table of months by years is one series', async () => {
    const curve = await importCurve('Monat;2024;2025\nJanuar;310;290\nFebruar;280;270');
    expect(describeMonths(curve, '2024-02', '2024-03', '2025-01')).toEqual([
      '280',
      'no data',
      '290',
    ]);
  });

  test('mean power becomes the energy of the period that its time ends', async () => {
    const { series } = await previewFile(
      'End time,Load (W)\n2025-01-01 10:30,400\n2025-01-01 11:00,1000\n2025-01-01 11:30,200',
    );
    expect(series[0].unit).toBe('kWh');
    expect(series[0].entries[0]).toMatchObject({
      takenAt: parseLocal('2025-01-01 10:00'),
      valueMicros: toMicros(0.2),
    });
  });

  test('the repeated hour of a clock change counts twice', async () => {
    const rows = ['01:30', '02:00', '02:30', '02:00', '02:30', '03:00'].map(
      (time) => `26.10.2025 ${time};1`,
    );
    const curve = await importCurve(['Beginn;Verbrauch (kWh)', ...rows].join('\n'));
    expect(describePeriod(curve, 'day', '2025-10-26')).toBe('6 partial');
  });
});
