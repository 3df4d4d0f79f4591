import { buildContract } from '../../../test/support/billing-fixture';
import { buildMeter } from '../../../test/support/household-fixture';
import { createI18n } from '../../i18n/create-i18n';
import { createFormatter } from '../../i18n/formatter';
import { describeLikelyRange } from './describe-billing';

const { t } = createI18n('en');
const formatter = createFormatter('en-GB', { timeZone: 'Europe/Berlin', currency: 'EUR' });
const contract = buildContract(buildMeter('Power'));

function describeBalances(lowBalance: number, highBalance: number) {
  const projection = { lowBalance, highBalance, isFinal: false, advances: [] };
  return describeLikelyRange(t, formatter, contract, projection);
}

test('a range with one outcome names it once, after the larger amount', () => {
  expect(describeBalances(-143, -54)).toContain('€54 to €143 to pay.');
});

test('a range across zero names both outcomes', () => {
  expect(describeBalances(-20, 35)).toContain('€20 to pay to €35 refund.');
});

test('a range whose ends round to the same amount is omitted', () => {
  expect(describeBalances(59.8, 60.2)).toBeNull();
});
