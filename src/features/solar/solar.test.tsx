import { screen } from '@testing-library/react-native';

import { buildYearFixture } from '../../../test/support/billing-fixture';
import { buildMeter, parseLocal } from '../../../test/support/household-fixture';
import { buildMonthlyFixture } from '../../../test/support/monthly-fixture';
import { enterPin, openDatabaseWithPin } from '../../../test/support/pin-fixture';
import {
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';
import { SOLAR_METERS } from '../../../test/support/solar-fixture';
import type { Notifications } from '../../device/notifications/notification-types';
import { countReadings } from '../../domain/household';
import { listActiveMeters } from '../../domain/meters/arrangement';
import type { PlannedNotification } from '../../domain/reminders/planned-notification';
import { LIGHT_THEME } from '../../ui/theme';

describe('solar', () => {
  test('the preset creates five meters, with the start values that were typed', async () => {
    const app = await renderApp({ url: '/solar/new' });
    await fillField('Today’s reading (Generation)', '1200');
    await pressControl('Save');

    const household = await app.readStoredHousehold();
    expect(
      listActiveMeters(household).map(
        (meter) => `${meter.name} ${countReadings(household, meter)}`,
      ),
    ).toEqual(['Grid import 0', 'Feed-in 0', 'Generation 1', 'Own use 0', 'House use 0']);
  });

  test('one meter cannot take two roles', async () => {
    await renderApp({ url: '/solar/new', fixture: { meters: [buildMeter('Power')] } });
    await pressControl(/^Meter \(Feed-in\)/);
    await pressControl(/^Power/, 'radio');
    await pressControl('Save');
    expect(screen.getAllByText(/Choose a different meter/)).toHaveLength(2);
  });

  test('the form for an entry of a generation meter says generation', async () => {
    const meter = buildMeter('Panels', { mode: 'usage', flow: 'generation' });
    await renderApp({ url: `/meters/${meter.id}/reading`, fixture: { meters: [meter] } });
    expect(screen.getByText('Add generation')).toBeOnTheScreen();
    expect(screen.getByLabelText('Generation')).toBeOnTheScreen();
  });

  test('more generation is shown as good news', async () => {
    const fixture = buildMonthlyFixture(SOLAR_METERS.generation, '2025-04-01', [300, 310, 600]);
    await renderApp({ fixture });
    expect(await screen.findByText('100% more')).toHaveStyle({
      color: LIGHT_THEME.colors.positive,
    });
  });

  test('a meter that is edited to count generation is charted as generation', async () => {
    await renderApp({ url: '/meters/Power', fixture: buildYearFixture(800) });
    await pressControl('Edit meter');
    await pressControl(/^More/);
    await pressControl(/^This meter counts/);
    await pressControl('Generation', 'radio');
    await pressControl('Save');
    expect(await screen.findByText('Generation per month')).toBeVisible();
  });

  test('a new contract of an export meter is a feed-in contract', async () => {
    const fixture = { meters: [SOLAR_METERS.export] };
    const app = await renderApp({ url: '/contracts/new?meterId=Export', fixture });
    await fillField('Unit price', '8');
    await pressControl('Save');
    expect((await app.readStoredHousehold()).contracts).toMatchObject([{ isFeedIn: true }]);
  });
});

test('the summary of a reading round reports unusual use', async () => {
  const water = buildMeter('Water', { kind: 'water' });
  const fixture = buildMonthlyFixture(water, '2024-06-25', Array(12).fill(10));
  await renderApp({ url: '/round?scope=group', fixture });
  await fillField('Meter reading', '140');
  await pressControl(/^(Next|Done|Save)/);
  expect(await screen.findByText('Water: unusually high use')).toBeVisible();
});

describe('a notice period', () => {
  const noticePeriod = { termEndsOn: '2026-12-31', duration: 'P1M' } as const;
  let schedule: readonly PlannedNotification[];
  const notifications: Notifications = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    replaceSchedule: async (plan) => void (schedule = plan),
    subscribeToTaps: () => () => {},
  };
  const options = {
    fixture: buildYearFixture(3000, { endsOn: null, noticePeriod }),
    device: { notifications },
    now: '2026-11-25 12:00',
  };

  async function readSchedule() {
    await flushPendingWork();
    return schedule;
  }

  test('schedules a notification that opens the contract', async () => {
    await renderApp(options);
    expect(await readSchedule()).toMatchObject([
      {
        body: 'Power: give notice by 30 Nov 2026',
        route: '/contracts/Power-contract',
        trigger: { type: 'once', firesAt: parseLocal('2026-11-29 09:00') },
      },
    ]);
  });

  test('names neither meter nor date in a notification if a PIN is set', async () => {
    await renderApp({ ...options, connection: await openDatabaseWithPin() });
    await enterPin();
    expect(await readSchedule()).toMatchObject([{ body: 'The last day to give notice is near.' }]);
  });

  test('has no notifications after its reminder is stopped', async () => {
    await renderApp(options);
    await pressControl('Stop reminding me');
    expect(await readSchedule()).toEqual([]);
  });

  test('is shown again after stopping its reminder is undone', async () => {
    await renderApp(options);
    await pressControl('Stop reminding me');
    await pressControl('Undo');
    expect(await screen.findByText('Power: give notice by 30 Nov')).toBeVisible();
  });

  test('is kept when its contract is edited', async () => {
    const app = await renderApp({ ...options, url: '/contracts/Power-contract/edit' });
    await fillField('Advance', '80');
    await pressControl('Save');
    expect((await app.readStoredHousehold()).contracts).toMatchObject([
      { advance: '80', noticePeriod },
    ]);
  });
});
