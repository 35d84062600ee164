import { createContext, useContext } from 'react';

import type { DeviceServices } from './DeviceServices';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return useContext(ServicesContext)!;
}
