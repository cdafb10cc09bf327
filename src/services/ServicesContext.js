import { createContext, useContext } from 'react';

/** Everything that needs a device, a vendor or the network. The entry point passes it to App. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
