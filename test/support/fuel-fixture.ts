import type { Meter } from '../../src/domain/meters/meter';
import { toMicros } from '../../src/domain/numbers/micros';
import type { Purchase } from '../../src/domain/purchases/purchase';
import { DEFAULT_TANK_SETTINGS, type TankSettings } from '../../src/domain/tanks/tank-settings';
import type { FillUp } from '../../src/domain/vehicles/fill-up';
import { buildMeter, buildReadings, parseLocal } from './household-fixture';

export function buildTank(settings: Partial<TankSettings> = {}, fields: Partial<Meter> = {}) {
  const tank = { ...DEFAULT_TANK_SETTINGS, ...settings };
  return buildMeter('Oil', { kind: 'fuel', mode: 'tank', decimals: 0, tank, ...fields });
}

export function buildVehicle(fields: Partial<Meter> = {}) {
  return buildMeter('Golf', { kind: 'fuel', mode: 'vehicle', distanceUnit: 'km', ...fields });
}

export function buildDelivery(time: string, amount: number, cost: string | null = null): Purchase {
  return {
    id: `delivery ${time} ${amount}`,
    meterId: 'Oil',
    purchasedAt: parseLocal(time),
    amountMicros: toMicros(amount),
    cost,
    note: null,
  };
}

export function buildFillUp(
  time: string,
  odometer: number,
  amount: number,
  fields: Partial<FillUp> = {},
): FillUp {
  return {
    ...buildDelivery(time, amount),
    id: `fill-up-${odometer}-${amount}`,
    meterId: 'Golf',
    odometerMicros: toMicros(odometer),
    isFull: true,
    followsMissed: false,
    ...fields,
  };
}

const oilTank = buildTank({}, { pricePerUnit: '0.95' });

/** Uses 900 litres, which cost 915.00. */
export const REFILLED_TANK = {
  meters: [oilTank],
  readings: buildReadings(oilTank, { '2025-01-01': 2400, '2025-03-02': 3500 }),
  deliveries: [buildDelivery('2025-01-21', 2000, '2310')],
};

/** Uses 6.5 litres for 100 km, which cost 11.16. */
export const CAR_WITH_PARTIAL_FILL = {
  meters: [buildVehicle()],
  fillUps: [
    buildFillUp('2025-05-01', 50000, 40, { cost: '70' }),
    buildFillUp('2025-06-01', 50400, 20, { cost: '35', isFull: false }),
    buildFillUp('2025-07-01', 50900, 38.5, { cost: '65.45' }),
  ],
};

export const TANK_AND_CAR = {
  ...REFILLED_TANK,
  ...CAR_WITH_PARTIAL_FILL,
  meters: [...REFILLED_TANK.meters, ...CAR_WITH_PARTIAL_FILL.meters],
};
