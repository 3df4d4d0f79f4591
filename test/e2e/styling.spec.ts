import { readFile } from 'node:fs/promises';

import { buildMeter } from '../support/household-fixture';
import { expect, test } from './support/fixtures';
import { chooseStyleFile } from './support/style-import';

const fixture = { meters: [buildMeter('Power'), buildMeter('Water', { kind: 'water' })] };

test('a hex color and an icon are saved and exported', async ({ app, page }) => {
  await app.open('/styles', fixture);
  await app.pressControl(/^Power/);
  await app.pressControl(/^Your own colour/);
  await app.fillFields({ 'Hex code': '#FFFF00' });
  await app.pressControl('Use this colour');
  await app.pressControl('Solar panel', 'radio');
  await app.pressControl('Save');
  const download = page.waitForEvent('download');
  await app.pressControl(/^Export styles/);

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Power,#ffff00,solar-panel',
  );
});

test('a style import previews its changes and the rows that it leaves out', async ({ app }) => {
  await app.open('/styles', fixture);
  await chooseStyleFile(app, 'Meter;Colour;Icon\npower;Green;sun\nPool;Blue;bath\nWater;#12;bath');

  await expect(app.getControl('Power: Amber, Lightning becomes Green, Sun', 'group')).toBeVisible();
  await expect(app.getText(/Row 3: Pool\s*You have no meter with this name/)).toBeVisible();
  await expect(app.getText(/Row 4: Water\s*“#12” is not a colour/)).toBeVisible();
  await app.pressControl('Apply styles');
  await expect(app.getControl(/^Power.*Green, Sun/)).toBeVisible();
  await expect(app.getControl(/^Water.*Blue, Drop/)).toBeVisible();
});
