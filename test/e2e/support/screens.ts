import { readdirSync } from 'node:fs';

import { writeSampleHousehold } from '../../../dev/sample/sample-household';
import type { Writer } from '../../../src/db/writer';
import { TANK_AND_CAR } from '../../support/fuel-fixture';
import { writeFixture } from '../../support/household-fixture';
import { SOLAR_YEAR } from '../../support/solar-fixture';

export const NOT_FOUND_PATH = '/no-such-screen';

/** The paths that show a route with parameters, for the household of `writeCompleteHousehold`. */
const PATHS_BY_ROUTE: Record<string, string[]> = {
  '/+not-found': [NOT_FOUND_PATH],
  '/charts/[chartId]': ['/charts/consumptionPerMonth?meterId=power'],
  '/contracts/[contractId]': ['/contracts/power-current'],
  '/contracts/[contractId]/edit': ['/contracts/gas-current/edit'],
  '/contracts/[contractId]/notice': ['/contracts/power-current/notice'],
  '/contracts/[contractId]/offer': ['/contracts/power-current/offer'],
  '/contracts/new': ['/contracts/new?meterId=garden'],
  // Needs a PIN, so lock.spec.ts checks it.
  '/lock/remove': [],
  '/meters/[meterId]': ['/meters/water', '/meters/Oil', '/meters/Golf'],
  '/meters/[meterId]/delivery': ['/meters/Oil/delivery'],
  '/meters/[meterId]/edit': ['/meters/gas-kwh/edit'],
  '/meters/[meterId]/exchange': ['/meters/water/exchange'],
  '/meters/[meterId]/fill-up': ['/meters/Golf/fill-up'],
  '/meters/[meterId]/reading': ['/meters/wallbox/reading'],
  '/meters/[meterId]/reminder': ['/meters/power/reminder'],
  '/meters/[meterId]/reminders': ['/meters/power/reminders'],
  '/meters/[meterId]/scan': ['/meters/power/scan'],
  '/round': ['/round?scope=group&groupId=energy'],
  '/solar/[meterId]': ['/solar/House'],
  '/styles/[meterId]': ['/styles/power'],
};

export async function writeCompleteHousehold(writer: Writer) {
  await writeSampleHousehold(writer, Date.now());
  await writeFixture(writer, TANK_AND_CAR);
  await writeFixture(writer, SOLAR_YEAR);
}

function listRoutes() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName.replace(/\(\w+\)\/|\/?(index)?\.tsx$/g, '')}`)
    .sort();
}

/** Returns the paths of all routes in src/app. Throws if one with parameters has none. */
export function listScreenPaths() {
  return listRoutes().flatMap((route) => {
    if (route in PATHS_BY_ROUTE) return PATHS_BY_ROUTE[route];
    if (route.includes('[')) throw new Error(`PATHS_BY_ROUTE has no entry for route ${route}`);
    return route;
  });
}
