import { importFile, openStoreWith } from '../../../../test/support/import-fixture';

test.each([
  ['PV Einspeisung', 'export'],
  ['Strom 2.8.0', 'export'],
  ['Solar generation', 'generation'],
  ['PV Netzbezug', undefined],
  ['Stromvertrag', undefined],
])('the column %j creates a meter with the flow %s', async (name, expected) => {
  const store = await openStoreWith();
  await importFile(store, `Date;${name} (kWh)\n2025-01-01;1000\n2025-02-01;1100\n2025-03-01;1300`);
  expect(store.getHousehold().meters.map(({ flow }) => flow)).toStrictEqual([expected]);
});
