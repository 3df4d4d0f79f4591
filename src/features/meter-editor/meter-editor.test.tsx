import { screen } from '@testing-library/react-native';

import { buildMeter } from '../../../test/support/household-fixture';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { createVirtualSource } from '../../domain/meters/virtual-source';

const meters = [
  buildMeter('Boiler', { kind: 'gas' }),
  buildMeter('Cold', { kind: 'water' }),
  buildMeter('Hot', { kind: 'water' }),
];

async function replacePreset(firstLabel: RegExp, secondLabel: RegExp) {
  const app = await renderApp({ url: '/meters/new', fixture: { meters } });
  await pressControl(/Virtual meter/);
  await pressControl(firstLabel);
  await pressControl('Choose another calculation');
  await pressControl(secondLabel);
  return app;
}

async function saveNewMeter(app: Awaited<ReturnType<typeof renderApp>>) {
  await pressControl('Save');
  const household = await app.readStoredHousehold();
  return household.meters.find(({ id }) => !meters.some((meter) => meter.id === id));
}

test('a preset without factors keeps none of the previous one', async () => {
  expect(await saveNewMeter(await replacePreset(/Germany/, /Cold plus hot/))).toMatchObject({
    kind: 'water',
    unit: 'm³',
    sources: [createVirtualSource('Cold'), createVirtualSource('Hot')],
  });
});

test("the German gas preset drops the UK preset's third factor", async () => {
  const meter = await saveNewMeter(await replacePreset(/UK/, /Germany/));
  expect(meter?.sources[0].factors.map(({ value }) => value)).toEqual(['0.95', '11.2']);
});

test('a preset with one source drops the second source of the previous one', async () => {
  const meter = await saveNewMeter(await replacePreset(/Cold plus hot/, /Germany/));
  expect(meter?.sources.map(({ meterId }) => meterId)).toEqual(['Boiler']);
});

test("a real meter does not keep the preset's kind and unit", async () => {
  expect(await saveNewMeter(await replacePreset(/Germany/, /A real meter/))).toMatchObject({
    mode: 'counter',
    kind: 'electricity',
    unit: 'kWh',
    sources: [],
  });
});

test('a preset clears the errors of the previous one', async () => {
  await replacePreset(/Germany/, /Main meter minus/);
  await pressControl('Save');
  expect(screen.getAllByText('Choose a meter.')).toHaveLength(2);
  await pressControl('Choose another calculation');
  await pressControl(/Cold plus hot/);
  expect(screen.queryByText('Choose a meter.')).toBeNull();
});
