import type { Contract } from '../billing/contract';
import { listContracts } from '../billing/contract-queries';
import { findMeter, type Household } from '../household';
import type { CountedFlow, Meter } from '../meters/meter';
import { findCycle } from '../meters/meter-graph';

/** `ownUse` is generation minus export. */
export type MeterFlow = CountedFlow | 'ownUse';

type FlowRecords = Pick<Household, 'meters' | 'contracts'>;

export function listSignedSources(records: FlowRecords, meter: Meter, sign: 1 | -1): Meter[] {
  return meter.sources
    .filter((source) => source.sign === sign)
    .flatMap((source) => findMeter(records, source.meterId) ?? []);
}

function deriveVirtualFlow(records: FlowRecords, meter: Meter): MeterFlow {
  if (findCycle(records, meter)) return 'consumption';
  const listFlows = (sign: 1 | -1): MeterFlow[] =>
    listSignedSources(records, meter, sign).map((source) => getMeterFlow(records, source));
  const addedFlows = listFlows(1);
  if (addedFlows.length === 0 || addedFlows.includes('consumption')) return 'consumption';
  const addedFlow = new Set(addedFlows).size === 1 ? addedFlows[0] : 'generation';
  return addedFlow === 'generation' && listFlows(-1).includes('export') ? 'ownUse' : addedFlow;
}

/** A virtual meter's flow follows from its sources. A feed-in contract implies export. */
export function getMeterFlow(records: FlowRecords, meter: Meter): MeterFlow {
  const flow =
    meter.mode === 'virtual' ? deriveVirtualFlow(records, meter) : (meter.flow ?? 'consumption');
  const isSold = records.contracts.some(
    ({ meterId, isFeedIn }) => isFeedIn && meterId === meter.id,
  );
  return flow === 'consumption' && isSold ? 'export' : flow;
}

/** Tells whether a price on this flow is paid to the household. */
export function earnsIncome(flow: MeterFlow): boolean {
  return flow === 'generation' || flow === 'export';
}

/** Less consumption is favorable, and more of every other flow. */
export function isFavorableChange(flow: MeterFlow, change: number): boolean {
  return flow === 'consumption' ? change < 0 : change > 0;
}

/** Returns the contracts to save with `editedMeter`, so that their direction follows a new flow. */
export function listRedirectedContracts(records: FlowRecords, editedMeter: Meter): Contract[] {
  const { id, flow } = editedMeter;
  if (flow === undefined || flow === findMeter(records, id)?.flow) return [];
  const isFeedIn = earnsIncome(flow);
  return listContracts(records, id)
    .filter((contract) => contract.isFeedIn !== isFeedIn)
    .map((contract) => ({ ...contract, isFeedIn }));
}
