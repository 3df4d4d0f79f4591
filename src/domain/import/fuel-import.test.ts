import {
  buildDelivery,
  buildFillUp,
  buildTank,
  buildVehicle,
  TANK_AND_CAR,
} from '../../../test/support/fuel-fixture';
import {
  buildHousehold,
  buildReadings,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import {
  describeSkippedRows,
  importFile,
  openStoreWith,
  previewFile,
} from '../../../test/support/import-fixture';
import { undoImport } from '../../db/import-writes';
import { writeCsv } from '../export/csv-writer';
import { generateReadingsCsvRows } from '../export/readings-csv';
import type { CsvLanguage } from '../export/readings-csv-labels';
import { toMicros, toUnits } from '../numbers/micros';
import type { Purchase } from '../purchases/purchase';
import type { ImportPlan } from './plan/plan-import';

const CODED_LOG = [
  'Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Reifen;Kraftstoff;Bemerkung;Verbrauch',
  '20.06.2024;9400,00;500,00;31,00;58,10;"CHF";1;1;7;"";6,20',
  '02.05.2024;6500,00;600,00;39,00;0,00;"EUR";1;1;7;"Rückfahrt";6,50',
  '02.05.2024;5900,00;500,00;38,50;65,45;"EUR";1;1;7;"";6,50',
  '15.04.2024;5400,00;400,00;20,00;35,00;"EUR";2;1;7;"";0,00',
  '01.04.2024;5000,00;0,00;40,00;70,00;"EUR";3;1;7;"";0,00',
].join('\n');

function listValues({ counters }: ImportPlan) {
  return counters[0].entries.map(({ valueMicros }) => toUnits(valueMicros));
}

describe('a fuel log', () => {
  test('becomes one vehicle with every fill-up, also those of one day', async () => {
    const { plan } = await previewFile(CODED_LOG);
    expect(plan.meters).toMatchObject([{ mode: 'vehicle', unit: 'l', distanceUnit: 'km' }]);
    expect(listValues(plan)).toEqual([40, 20, 38.5, 39, 31]);
  });

  test.each([
    ['isFull', [true, false, true, true, true]],
    ['followsMissed', [true, false, false, false, true]],
    ['cost', ['70', '35', '65.45', null, null]],
  ] as const)('gives its fill-ups the %s values %j', async (field, expected) => {
    const { plan } = await previewFile(CODED_LOG);
    expect(plan.fillUps.map((fillUp) => fillUp[field])).toEqual(expected);
  });

  test('adds nothing a second time, even after an edit and a new name', async () => {
    const store = await openStoreWith();
    const { meters, fillUps } = await importFile(store, CODED_LOG);
    await store.write(async (writer) => {
      await writer.saveRecords('meters', [{ ...meters[0], name: 'Estate' }]);
      await writer.saveRecords('fillUps', [{ ...fillUps[3], amountMicros: toMicros(41) }]);
    });
    expect(await importFile(store, CODED_LOG)).toMatchObject({ importedCount: 0, meters: [] });
  });

  test('skips a fill-up that was entered by hand with its time', async () => {
    const household = buildHousehold({
      meters: [buildVehicle()],
      fillUps: [buildFillUp('2024-06-20 17:05', 9400, 31)],
    });
    const { plan } = await previewFile(CODED_LOG, { preferredMeterId: 'Golf' }, household);
    expect(describeSkippedRows(plan)).toEqual(['2 duplicate']);
  });

  test('is removed again by undo', async () => {
    const store = await openStoreWith({ meters: [buildVehicle()] });
    const beforeImport = store.getHousehold();
    const plan = await importFile(store, CODED_LOG, { preferredMeterId: 'Golf' });
    expect(store.getHousehold().fillUps).toHaveLength(5);
    await store.write((writer) =>
      undoImport(writer, plan, { beforeImport, current: store.getHousehold() }),
    );
    expect(store.getHousehold().fillUps).toEqual([]);
  });

  test('with a unit price gets the total cost', async () => {
    const { plan } = await previewFile(
      'date,odometer,gallons,price,partial_fuelup\n2024-03-01,41200,11.5,3.40,0\n2024-03-19,41530,6,3.50,1',
    );
    expect(plan.fillUps).toMatchObject([
      { cost: '39.10', isFull: true },
      { cost: '21.00', isFull: false },
    ]);
  });

  test('with two tanks becomes a vehicle for each fuel', async () => {
    const { plan } = await previewFile(
      [
        'Data,Odo (km),kg,Full,Price (optional),Missed,TankNumber',
        '2024-03-01 08:10,700,13.5,1,17.2,0,1',
        '2024-03-08 09:00,900,20.1,0,35.5,0,2',
        '2024-03-14 18:30,1250,12.5,1,16.9,0,1',
      ].join('\n'),
    );
    expect(plan.meters).toMatchObject([
      { mode: 'vehicle', unit: 'kg' },
      { mode: 'vehicle', unit: 'l' },
    ]);
  });

  test('treats a row without an odometer value as a missed fill-up', async () => {
    const { plan } = await previewFile(
      'Datum;Tacho;Liter\n13.03.2024;1000;40\n23.03.2024;;35\n14.04.2024;2100;36',
    );
    expect(describeSkippedRows(plan)).toEqual(['3 noOdometer']);
    expect(plan.fillUps.map(({ followsMissed }) => followsMissed)).toEqual([false, true]);
  });
});

test("an odometer beside a household's counters is no fuel log", async () => {
  const { plan } = await previewFile(
    'Datum;Strom (kWh);Gas;Km-Stand\n13.03.2024;80;510;1000\n14.04.2024;190;560;2100',
  );
  expect(plan.meters.map(({ mode }) => mode)).toEqual(['counter', 'counter', 'counter']);
});

describe('a file of levels', () => {
  const levels = [80, 71, 63, 58, 55, 5, 54, 53, 50, 90, 84, 76];
  const file = [
    'Date,Tank level in %',
    ...levels.map((level, index) => `15.${index + 1}.2024,${level}`),
  ].join('\n');

  test('becomes a tank with a gauge in per cent', async () => {
    const { plan } = await previewFile(file);
    expect(plan.meters).toMatchObject([
      { mode: 'tank', kind: 'fuel', unit: '%', tank: { isGaugeInPercent: true } },
    ]);
  });

  test('keeps a refill and skips an outlier', async () => {
    expect(describeSkippedRows((await previewFile(file)).plan)).toEqual(['7 doubtful']);
  });

  test('adds nothing a second time', async () => {
    const store = await openStoreWith();
    await importFile(store, file);
    expect(await importFile(store, file)).toMatchObject({ importedCount: 0, meters: [] });
  });

  test('converts to the litres of a tank with a capacity', async () => {
    const household = buildHousehold({ meters: [buildTank({ capacityMicros: toMicros(3000) })] });
    const { plan } = await previewFile(file, { preferredMeterId: 'Oil' }, household);
    expect(listValues(plan).slice(0, 2)).toEqual([2400, 2130]);
  });

  test('keeps the levels before and after a refill on one date', async () => {
    const { plan } = await previewFile(
      'Datum;Füllstand (l)\n13.01.2024;900\n13.02.2024;500\n13.02.2024;2500\n13.03.2024;2200',
    );
    expect(listValues(plan)).toEqual([900, 500, 2500, 2200]);
  });
});

describe.each(['en', 'de'] as const)('the readings CSV in %s', (language: CsvLanguage) => {
  const twinDelivery = buildDelivery('2025-03-10', 500, '0');
  const fixture = {
    ...TANK_AND_CAR,
    deliveries: [...TANK_AND_CAR.deliveries, twinDelivery, { ...twinDelivery, id: 'twin' }],
    fillUps: [
      ...TANK_AND_CAR.fillUps,
      buildFillUp('2025-07-20 08:15', 52000, 30, { followsMissed: true, note: 'Holiday' }),
    ],
  };
  const omitIds = (purchases: Purchase[]) =>
    purchases.map((purchase) => ({ ...purchase, id: '', meterId: '' }));
  const exportCsv = ({ readings = [], ...records }: HouseholdFixture) => {
    const household = buildHousehold({ ...records, readings });
    const rows = generateReadingsCsvRows(household, household.meters, readings, { language });
    return writeCsv([...rows], language === 'de' ? ',' : '.');
  };

  test('imports to the same levels, deliveries and fill-ups', async () => {
    const { plan } = await previewFile(exportCsv(fixture));
    expect(plan.meters).toMatchObject([
      { name: 'Oil', mode: 'tank' },
      { name: 'Golf', mode: 'vehicle' },
    ]);
    expect(listValues(plan)).toEqual([2400, 3500]);
    expect(omitIds(plan.deliveries)).toEqual(omitIds(fixture.deliveries));
    expect(omitIds(plan.fillUps)).toEqual(omitIds(fixture.fillUps));
  });

  test('adds nothing to its own household, also with a gauge in per cent and miles', async () => {
    const tank = buildTank({ isGaugeInPercent: true, capacityMicros: toMicros(4700) });
    const ownFixture = {
      ...fixture,
      meters: [tank, buildVehicle({ distanceUnit: 'mi' })],
      readings: buildReadings(tank, { '2025-01-01': 46.1, '2025-03-02': 70.3 }),
    };
    const { plan } = await previewFile(exportCsv(ownFixture), {}, buildHousehold(ownFixture));
    expect(plan.skippedRows.map(({ reason }) => reason)).toEqual(Array(9).fill('duplicate'));
  });
});
