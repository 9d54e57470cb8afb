import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device adapters that the entry point passed to `App`. */
export function useServices() {
  return use(ServicesContext);
}
