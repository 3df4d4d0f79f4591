import { buildMeter } from '../../../test/support/household-fixture';
import type { Meter } from '../meters/meter';
import { matchMeters } from './match-meters';

function describeMatches(localMeters: Meter[], remoteMeters: Meter[]) {
  return matchMeters({ meters: localMeters }, { meters: remoteMeters }).map(
    ({ local, remote, isLikely }) => [local.id, remote.id, isLikely],
  );
}

test('names match regardless of case, spaces and hyphens', () => {
  expect(describeMatches([buildMeter('heat pump')], [buildMeter('Heat-Pump')])).toEqual([
    ['heat pump', 'Heat-Pump', true],
  ]);
});

test('a serial takes precedence over a name', () => {
  const remoteMeters = [buildMeter('POWER'), buildMeter('House', { serial: '1 EMH 42' })];
  expect(describeMatches([buildMeter('Power', { serial: '1emh42' })], remoteMeters)).toEqual([
    ['Power', 'House', true],
  ]);
});

test('the only meters of a type are offered, but not as likely', () => {
  expect(describeMatches([buildMeter('Strom')], [buildMeter('Power')])).toEqual([
    ['Strom', 'Power', false],
  ]);
});

test('a meter with several candidates of other names is not matched', () => {
  expect(describeMatches([buildMeter('Strom')], [buildMeter('House'), buildMeter('Flat')])).toEqual(
    [],
  );
});

test('a meter that both sides already share is not matched again', () => {
  const shared = buildMeter('Power');
  expect(describeMatches([shared, buildMeter('power')], [shared])).toEqual([]);
});

test.each<Partial<Meter>>([
  { unit: 'MWh' },
  { kind: 'heat' },
  { mode: 'usage' },
  { hasTariffs: true },
  { serial: 'B' },
])('meters of one name do not match if one has %j', (fields) => {
  const remoteMeter = buildMeter('Power', { serial: 'A', ...fields });
  expect(describeMatches([buildMeter('power', { serial: 'A' })], [remoteMeter])).toEqual([]);
});
