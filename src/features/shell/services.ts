import { createContext } from 'react';

import type { Device } from '../../device/device';
import { useRequiredContext } from '../../ui/use-required-context';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  device: Device;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useDevice(): Device {
  return useServices().device;
}
