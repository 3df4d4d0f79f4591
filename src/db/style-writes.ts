import type { Household } from '../domain/household';
import type { MeterStyle } from '../domain/styling/plan-style-import';
import type { Writer } from './writer';

/** Changes only color and icon, and only of the meters that `household` still has. */
export async function saveMeterStyles(
  writer: Writer,
  household: Household,
  stylesByMeterId: ReadonlyMap<string, MeterStyle>,
): Promise<void> {
  const meters = household.meters.flatMap((meter) => {
    const style = stylesByMeterId.get(meter.id);
    return style ? [{ ...meter, color: style.color, icon: style.icon }] : [];
  });
  await writer.saveRecords('meters', meters);
}
