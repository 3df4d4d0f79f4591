import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

/** The page's global, once axe is injected. */
declare const axe: typeof axeCore;

/** Describes each violation of the axe rules in `ruleIds`, or of all its default rules. */
export async function listViolations(page: Page, ruleIds?: string[]) {
  // Injecting axe takes longer than running it, so it is done once for each page load.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeCore.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({ resultTypes: ['violations'], runOnly });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, ruleIds);
}

/** For a state that accessibility.spec.ts does not reach by a route alone. */
export async function expectAccessible(page: Page) {
  expect(await listViolations(page)).toEqual([]);
}
