import AirVent from 'lucide-react-native/icons/air-vent';
import Bath from 'lucide-react-native/icons/bath';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bike from 'lucide-react-native/icons/bike';
import Building from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import Caravan from 'lucide-react-native/icons/caravan';
import Clock from 'lucide-react-native/icons/clock';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coins from 'lucide-react-native/icons/coins';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplet from 'lucide-react-native/icons/droplet';
import EvCharger from 'lucide-react-native/icons/ev-charger';
import Fan from 'lucide-react-native/icons/fan';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Heater from 'lucide-react-native/icons/heater';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Plug from 'lucide-react-native/icons/plug';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Server from 'lucide-react-native/icons/server';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Sigma from 'lucide-react-native/icons/sigma';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trees from 'lucide-react-native/icons/trees';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { IconSource } from './icon';

/** The keys are stored in `Meter.icon`. The picker shows them in this order. */
export const METER_ICONS = {
  zap: Zap,
  plug: Plug,
  lightbulb: Lightbulb,
  'utility-pole': UtilityPole,
  'solar-panel': SolarPanel,
  'battery-charging': BatteryCharging,
  flame: Flame,
  heater: Heater,
  thermometer: Thermometer,
  fan: Fan,
  'flame-kindling': FlameKindling,
  cylinder: Cylinder,
  droplet: Droplet,
  'shower-head': ShowerHead,
  bath: Bath,
  'waves-ladder': WavesLadder,
  'cloud-rain': CloudRain,
  sprout: Sprout,
  'washing-machine': WashingMachine,
  refrigerator: Refrigerator,
  'cooking-pot': CookingPot,
  'air-vent': AirVent,
  tv: Tv,
  server: Server,
  car: Car,
  'ev-charger': EvCharger,
  fuel: Fuel,
  bike: Bike,
  caravan: Caravan,
  wrench: Wrench,
  house: House,
  building: Building,
  warehouse: Warehouse,
  store: Store,
  'key-round': KeyRound,
  users: Users,
  sun: Sun,
  moon: Moon,
  wind: Wind,
  snowflake: Snowflake,
  trees: Trees,
  leaf: Leaf,
  gauge: Gauge,
  sigma: Sigma,
  coins: Coins,
  clock: Clock,
  fish: Fish,
  star: Star,
};

type MeterIconName = keyof typeof METER_ICONS;

export function isMeterIconName(name: string): name is MeterIconName {
  return Object.hasOwn(METER_ICONS, name);
}

/** A newer app on another device may store an icon that this one does not have. */
export function getMeterIcon(name: string): IconSource {
  return isMeterIconName(name) ? METER_ICONS[name] : Gauge;
}
