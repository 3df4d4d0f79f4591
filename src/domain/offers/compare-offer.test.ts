import { buildBillingFixture, buildSubject } from '../../../test/support/billing-fixture';
import { buildMeter } from '../../../test/support/household-fixture';
import { createPrices, type Contract } from '../billing/contract';
import { createFactor } from '../meters/virtual-source';
import { compareOffer, projectPresentContract } from './compare-offer';

const TODAY = '2026-01-01';
const TERMS = { prices: createPrices('0.25', { basePrice: '15' }), taxPercent: null, bonus: null };

/** An even use of 3650 a year, at 0.30 a unit and 10.00 a month. */
function buildEvenSubject(
  fields: Partial<Contract> = {},
  values: Record<string, number> = { '2025-01-01': 0, [TODAY]: 3650 },
) {
  const meter = buildMeter('Meter', { kind: 'other' });
  return buildSubject(buildBillingFixture(values, { endsOn: null, ...fields }, { meter }));
}

test('the offer and the contract price the same twelve months', () => {
  expect(compareOffer(buildEvenSubject(), TERMS, TODAY)).toEqual({
    offerCost: 1092.5,
    advantage: 122.5,
    advantageWithoutBonus: null,
  });
});

test('an offer that is cheaper only through its bonus shows both results', () => {
  const terms = { ...TERMS, prices: createPrices('0.32', { basePrice: '10' }), bonus: '100' };
  expect(compareOffer(buildEvenSubject(), terms, TODAY)).toMatchObject({
    advantage: 27,
    advantageWithoutBonus: -73,
  });
});

test('the bonus of the present contract is not counted again', () => {
  expect(projectPresentContract(buildEvenSubject({ bonus: '100' }), TODAY)?.cost).toBe(1215);
});

test('an announced price rise counts from its date', () => {
  const priceChanges = [{ from: '2026-12-01', prices: createPrices('0.4', { basePrice: '10' }) }];
  expect(projectPresentContract(buildEvenSubject({ priceChanges }), TODAY)?.cost).toBe(1215 + 31);
});

test('an offer is priced in the billed unit of the contract', () => {
  const conversion = { unit: 'kWh', factors: [createFactor('kWh/m³', '10')] };
  expect(compareOffer(buildEvenSubject({ conversion }), TERMS, TODAY)?.offerCost).toBe(9305);
});

test('a higher feed-in rate is an advantage', () => {
  const subject = buildEvenSubject({ isFeedIn: true, prices: createPrices('0.08') });
  expect(compareOffer(subject, { ...TERMS, prices: createPrices('0.1') }, TODAY)?.advantage).toBe(
    73,
  );
});

test('a week of readings gives no comparison', () => {
  const subject = buildEvenSubject({}, { '2025-12-25': 0, [TODAY]: 70 });
  expect(compareOffer(subject, TERMS, TODAY)).toBeNull();
});
