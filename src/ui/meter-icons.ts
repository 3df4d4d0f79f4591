import Car from 'lucide-react-native/icons/car';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Heater from 'lucide-react-native/icons/heater';
import House from 'lucide-react-native/icons/house';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Sigma from 'lucide-react-native/icons/sigma';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';

import type { IconSource } from './icon';

/** The keys are stored in `Meter.icon`. */
export const METER_ICONS = {
  zap: Zap,
  flame: Flame,
  droplet: Droplet,
  heater: Heater,
  fuel: Fuel,
  gauge: Gauge,
  'shower-head': ShowerHead,
  sun: Sun,
  car: Car,
  house: House,
  sprout: Sprout,
  sigma: Sigma,
};

export type MeterIconName = keyof typeof METER_ICONS;

export function isMeterIconName(name: string): name is MeterIconName {
  return Object.hasOwn(METER_ICONS, name);
}

/** A newer app on another device may store an icon that this one does not have. */
export function getMeterIcon(name: string): IconSource {
  return isMeterIconName(name) ? METER_ICONS[name] : Gauge;
}
