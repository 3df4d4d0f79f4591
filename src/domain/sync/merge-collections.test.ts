import { buildHousehold, buildMeter } from '../../../test/support/household-fixture';
import { createContract, createPrices } from '../billing/contract';
import type { Offer } from '../offers/offer';
import { adaptCollections } from './merge-collections';

const match = { local: buildMeter('local-power'), remote: buildMeter('Power'), isLikely: true };

const buildContract = (id: string, meterId: string, unitPrice = '0.30') =>
  createContract({ id, meterId, startsOn: '2025-01-01', prices: createPrices(unitPrice) });

const remote = buildHousehold({ contracts: [buildContract('remote', match.remote.id)] });

test('a reference follows a record that both sides entered', () => {
  const offer = { id: 'offer', meterId: match.local.id, contractId: 'local' } as Offer;
  const local = buildHousehold({
    contracts: [buildContract('local', match.local.id)],
    offers: [offer],
  });
  expect(adaptCollections(local, remote, [match])).toMatchObject({
    contracts: remote.contracts,
    offers: [{ meterId: 'Power', contractId: 'remote' }],
  });
});

test('a record whose content differs keeps its id', () => {
  const local = buildHousehold({ contracts: [buildContract('local', match.local.id, '0.31')] });
  expect(adaptCollections(local, remote, [match]).contracts).toEqual([
    buildContract('local', match.remote.id, '0.31'),
  ]);
});

test('one remote record replaces only one of two equal local records', () => {
  const local = buildHousehold({
    contracts: ['first', 'second'].map((id) => buildContract(id, match.local.id)),
  });
  const { contracts } = adaptCollections(local, remote, [match]);
  expect(contracts.map(({ id }) => id)).toEqual(['remote', 'second']);
});
