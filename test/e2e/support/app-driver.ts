import { expect, type Page } from '@playwright/test';

import { createDatabaseFile } from '../../../dev/node/node-store';
import { seedBrowserDatabase } from '../../../dev/node/seed-browser';
import { writeFixture, type HouseholdFixture } from '../../support/household-fixture';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the production browser build. Screens beneath the top one stay mounted, but hidden. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  async open(path = '/', fixture?: HouseholdFixture) {
    if (fixture) {
      const databaseFile = await createDatabaseFile((writer) => writeFixture(writer, fixture));
      await seedBrowserDatabase(this.page, this.url, databaseFile);
    }
    await this.page.goto(this.url + path);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async pressControl(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  async submitForm(valuesByLabel: Record<string, string>) {
    await this.fillFields(valuesByLabel);
    await this.pressControl('Save');
  }

  async chooseFile(controlName: string | RegExp, content: string | Buffer, name: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl(controlName);
    const buffer = Buffer.from(content);
    await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  /** Drags a row of a reorder list by its handle to the position of another row. */
  async dragRow(name: string, targetName: string) {
    const row = this.getControl(name, 'group');
    const source = (await row.boundingBox())!;
    const target = (await this.getControl(targetName, 'group').boundingBox())!;
    const restingColor = await row.evaluate((element) => getComputedStyle(element).backgroundColor);
    const handleX = source.x + 24;
    await this.page.mouse.move(handleX, source.y + source.height / 2);
    await this.page.mouse.down();
    await expect(row).not.toHaveCSS('background-color', restingColor);
    await this.page.mouse.move(handleX, target.y + target.height / 2, { steps: 30 });
    await expect
      .poll(async () => (await this.getControl(targetName, 'group').boundingBox())!.y)
      .not.toBe(target.y);
    await this.page.mouse.up();
  }
}
