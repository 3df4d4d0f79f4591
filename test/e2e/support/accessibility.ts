import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Describes each violation of the axe rules in `ruleIds`, or of all its default rules. */
export async function listViolations(page: Page, ruleIds?: string[]) {
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** For a state that accessibility.spec.ts does not reach by a route alone. */
export async function expectAccessible(page: Page) {
  expect(await listViolations(page)).toEqual([]);
}
