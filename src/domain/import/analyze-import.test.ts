import {
  buildHousehold,
  buildMeter,
  describePeriod,
  parseLocal,
} from '../../../test/support/household-fixture';
import {
  describeSkippedRows,
  importFile,
  openStoreWith,
  previewFile,
} from '../../../test/support/import-fixture';
import { getMeterCurve } from '../curve/meter-curve';
import { toMicros, toUnits } from '../numbers/micros';
import type { ImportEntry } from './series/import-series';

const listValues = ({ entries }: { entries: ImportEntry[] }) =>
  entries.map(({ valueMicros }) => toUnits(valueMicros));

describe('dates', () => {
  const NEW_YORK = 'America/New_York';
  const AMBIGUOUS_CSV = 'Date,Gas\n01/02/2025,10\n01/03/2025,25\n01/04/2025,30';

  describe.each([
    ['its start', '2025-03-01,4000\n2025-04-01,4620', false],
    ['its end', '2025-02-28,4000\n2025-03-31,4620', true],
  ])('a date that means %s', (_, text, isEndOfDay) => {
    test('case 6: March is 620 and complete, from 05:00 UTC on the first', async () => {
      const store = await openStoreWith({}, NEW_YORK);
      await importFile(store, text, { isEndOfDay });
      const curve = getMeterCurve(store.getHousehold(), store.getHousehold().meters[0]);
      const months = ['02', '03', '04'].map((month) =>
        describePeriod(curve, 'month', `2025-${month}-01`, NEW_YORK),
      );
      expect(months).toEqual(['no data', '620', 'no data']);
      expect(curve.times[0]).toBe(Date.parse('2025-03-01T05:00Z'));
    });

    test('case 6: a second import gives 0 imported and 2 duplicates', async () => {
      const store = await openStoreWith({}, NEW_YORK);
      await importFile(store, text, { isEndOfDay });
      const plan = await importFile(store, text, { isEndOfDay });
      expect([plan.importedCount, describeSkippedRows(plan)]).toEqual([
        0,
        ['1 duplicate', '2 duplicate'],
      ]);
    });
  });

  test('an order that stays open is asked, with both readings', async () => {
    const { questions } = await previewFile(AMBIGUOUS_CSV);
    expect(questions).toMatchObject([
      {
        text: '01/02/2025',
        choices: [{ day: Date.UTC(2025, 1, 1) }, { day: Date.UTC(2025, 0, 2) }],
      },
    ]);
  });

  test('one unambiguous date decides the whole column', async () => {
    const { series, questions } = await previewFile(`${AMBIGUOUS_CSV}\n01/13/2025,40`);
    expect([series[0].entries[0].takenAt, questions]).toEqual([parseLocal('2025-01-02'), []]);
  });

  test.each(['7.30', '0730'])('%s under the header Time is a time of day', async (time) => {
    const { series } = await previewFile(`Date;Time;Reading\n2025-01-15;${time};100`);
    expect(series[0].entries[0].takenAt).toBe(parseLocal('2025-01-15 07:30'));
  });

  test('a date that is merged across meters applies to each', async () => {
    const { plan } = await previewFile(
      'Datum;Zähler;Stand\n01.01.2025;Strom;1000\n;Gas;500\n01.02.2025;Strom;1100\n;Gas;600',
    );
    expect(plan).toMatchObject({ importedCount: 4, skippedRows: [] });
  });

  test('each unusable row is listed with its number and reason', async () => {
    const { plan } = await previewFile(
      'Datum;Stand\n\n01.01.2025;1\n31.02.2025;2\n02.03.2025;kaputt\n03.03.2025;\n04.03.2025;5\n04.03.2025;6\n01.01.2099;9',
    );
    expect(describeSkippedRows(plan)).toEqual([
      '4 badDate',
      '5 badValue',
      '6 noValue',
      '8 conflict',
      '9 future',
    ]);
  });
});

describe('numbers', () => {
  test.each([
    ['continuity shows thousands', '997;1.006', [997, 1006]],
    ['continuity shows decimals', '13;13.004', [13, 13.004]],
    ['another cell shows decimals', '5.965;6.5', [5.965, 6.5]],
    ['another cell shows thousands', '5.965;6.100,5', [5965, 6100.5]],
  ])('%s', async (_, cells, expected) => {
    const [first, second] = cells.split(';');
    const { series, questions } = await previewFile(`01.01.2025;${first}\n01.02.2025;${second}`);
    expect([listValues(series[0]), questions]).toEqual([expected, []]);
  });

  test('a separator that stays open is asked, with both readings', async () => {
    const { questions } = await previewFile('01.01.2025;10.375\n01.02.2025;10.481');
    expect(questions).toMatchObject([
      { choices: [{ valueMicros: toMicros(10.375) }, { valueMicros: toMicros(10_375) }] },
    ]);
  });

  test('ISO dates between tabs do not settle the separator', async () => {
    const { questions } = await previewFile('2025-01-01\t12.345\n2025-02-01\t12.611');
    expect(questions).toMatchObject([{ type: 'decimalMark' }]);
  });

  test("values are converted to the target meter's unit", async () => {
    const household = buildHousehold({ meters: [buildMeter('Heat', { kind: 'heat' })] });
    const { plan } = await previewFile(
      'Date,Heat (MWh)\n2025-01-01,5.96\n2025-02-01,6.5',
      {},
      household,
    );
    expect([plan.meters, listValues(plan.counters[0])]).toEqual([[], [5960, 6500]]);
  });
});

describe('columns', () => {
  test('high and low columns become one meter with tariffs', async () => {
    const { plan } = await previewFile(
      'Datum;Strom HT;Strom NT\n01.01.2025;100;50\n01.02.2025;180;70',
    );
    expect(plan).toMatchObject({
      meters: [{ name: 'Strom', hasTariffs: true }],
      counters: [{ tariff: 'high' }, { tariff: 'low' }],
    });
  });

  test('a column with an unknown header names the meters if it separates them', async () => {
    const { plan } = await previewFile(
      'Date,Where,Reading\n2025-01-01,Attic,5\n2025-01-01,Shed,900\n2025-02-01,Attic,8\n2025-02-01,Shed,950',
    );
    expect(plan.meters.map(({ name }) => name)).toEqual(['Attic', 'Shed']);
  });

  test('names that alternate along one counter are no meters', async () => {
    const rows = ['Anna', 'Ben', 'Anna', 'Ben'].map(
      (name, index) => `2025-0${index + 1}-15,${name},${100 + 30 * index}`,
    );
    expect((await previewFile(['Date,Name,Reading', ...rows].join('\n'))).series).toHaveLength(1);
  });

  test('costs, ids and derived columns start unselected', async () => {
    const rows = [100, 130, 140, 190, 215, 220].map((gas, index, all) =>
      [
        index + 1,
        `2025-0${index + 1}-15`,
        gas,
        gas - (all[index - 1] ?? 100),
        gas * 10.5,
        gas * 1.2,
      ].join(),
    );
    const { series } = await previewFile(
      ['ID,Date,Gas (m3),Usage,Energy (kWh),Cost', ...rows].join('\n'),
    );
    expect(series.map(({ name }) => name)).toEqual(['Gas (m3)']);
  });

  test('a description becomes the note, and Fahrenheit becomes Celsius', async () => {
    const { series } = await previewFile(
      'Date,Gas,Temp (°F),Description\n2025-01-01,5,41,New boiler',
    );
    expect(series[0].entries).toMatchObject([{ temperature: 5, note: 'New boiler' }]);
  });

  test('values that keep rising by tiny steps are a counter, whatever the header says', async () => {
    const rows = [54_157, 54_175, 54_219, 54_277].map(
      (value, index) => `2025-0${index + 1}-15,${value}`,
    );
    const { series } = await previewFile(['Date,Consumption', ...rows].join('\n'));
    expect(series).toMatchObject([{ kind: 'cumulative', isKindCertain: true }]);
  });

  test('use that could be a counter is asked', async () => {
    const { questions } = await previewFile('Datum;Verbrauch\n01.01.2025;12000\n01.02.2025;12250');
    expect(questions).toMatchObject([{ type: 'seriesKind' }]);
  });

  test('a meter column does not make an unknown column a meter', async () => {
    const { series } = await previewFile(
      'Type,Month,Usage,Wind\nGas,2025-01,90,4\nGas,2025-02,60,2',
    );
    expect(series).toMatchObject([{ header: 'Usage' }]);
  });

  test('falling values with refills are tank levels', async () => {
    const { series } = await previewFile(
      'Datum;Füllstand (l)\n01.01.2025;900\n01.02.2025;500\n01.03.2025;2800\n01.04.2025;2600',
    );
    expect(series).toMatchObject([{ kind: 'level', unit: 'l' }]);
  });
});
