import { listUnpricedMeters } from '../billing/cost-meters';
import { isSubMeter } from '../meters/sub-meters';
import type { ChartContext } from './chart-context';
import type { GroupOmission, ValueUnit } from './chart-data';

/** Names the meters of a group that a chart in `valueUnit` does not add. */
export function findGroupOmission(
  { household, subject }: ChartContext,
  valueUnit: ValueUnit,
): GroupOmission | undefined {
  const members = subject.groupMeters ?? [];
  const reason = valueUnit.type === 'money' ? 'noPrice' : 'subMeter';
  const omittedMeters =
    reason === 'noPrice'
      ? listUnpricedMeters(household, members)
      : members.filter(
          (meter) =>
            !subject.meters.includes(meter) && isSubMeter(household, meter, subject.meters),
        );
  return omittedMeters.length > 0
    ? { reason, names: omittedMeters.map(({ name }) => name) }
    : undefined;
}
