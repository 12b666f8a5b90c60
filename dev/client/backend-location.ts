import { getBackendAddresses } from '@/dev/backend/addresses';
import { getPorts, type Ports } from '@/dev/backend/ports';

export interface BackendLocation {
  projectId: string;
  host: string;
  ports: Ports;
}

/**
 * Derives the emulators' location from the `host:port` that served the bundle. Metro caches values
 * that are inlined at build time, so those would be stale after a change of address or port offset.
 */
export function getBackendLocation(bundleAuthority: string): BackendLocation {
  const { hostname, port } = new URL(`http://${bundleAuthority}`);
  const portOffset = Number(port) - getPorts('development', 0).metro;
  return {
    projectId: getBackendAddresses('development').projectId,
    host: hostname,
    ports: getPorts('development', portOffset),
  };
}
