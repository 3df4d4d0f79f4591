import type { Meter } from '../../domain/meters/meter';
import { MeterAvatar } from '../meter-avatar';
import type { Option } from './select-sheet';

export function toMeterOption(meter: Meter): Option<string> {
  return {
    value: meter.id,
    label: meter.name,
    description: meter.unit,
    leading: <MeterAvatar meter={meter} size={30} />,
  };
}
