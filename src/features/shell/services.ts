import { createContext } from 'react';

import type { CloudServices } from '../../cloud/cloud-services';
import type { Device } from '../../device/device';
import { useRequiredContext } from '../../ui/use-required-context';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  device: Device;
  /** Null in a build with no backend address. */
  cloud: CloudServices | null;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useDevice(): Device {
  return useServices().device;
}
