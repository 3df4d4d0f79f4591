import { createPrices } from '../../src/domain/billing/contract';
import { createVirtualSource } from '../../src/domain/meters/virtual-source';
import { buildContract } from './billing-fixture';
import { buildMeter, buildReadings, buildVirtualMeter } from './household-fixture';

export const SOLAR_METERS = {
  import: buildMeter('Import'),
  export: buildMeter('Export', { flow: 'export' }),
  generation: buildMeter('Panels', { flow: 'generation' }),
  ownUse: buildVirtualMeter('Own', [
    createVirtualSource('Panels'),
    createVirtualSource('Export', { sign: -1 }),
  ]),
  houseUse: buildVirtualMeter('House', [createVirtualSource('Own'), createVirtualSource('Import')]),
};

type SolarValues = Record<'import' | 'export' | 'generation', Record<string, number>>;

export function buildSolarFixture(values: SolarValues) {
  return {
    meters: Object.values(SOLAR_METERS),
    readings: [
      ...buildReadings(SOLAR_METERS.import, values.import),
      ...buildReadings(SOLAR_METERS.export, values.export),
      ...buildReadings(SOLAR_METERS.generation, values.generation),
    ],
  };
}

/** The year 2025, with a supply contract and a feed-in contract. */
export const SOLAR_YEAR = {
  ...buildSolarFixture({
    import: { '2025-01-01': 0, '2026-01-01': 2100 },
    export: { '2025-01-01': 0, '2026-01-01': 5700 },
    generation: { '2025-01-01': 0, '2026-01-01': 8200 },
  }),
  contracts: [
    buildContract(SOLAR_METERS.import, { prices: createPrices('0.34', { basePrice: '12' }) }),
    buildContract(SOLAR_METERS.export, {
      isFeedIn: true,
      prices: createPrices('0.0794'),
      advance: '35',
    }),
  ],
};
