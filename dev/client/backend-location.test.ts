import { getPorts } from '@/dev/backend/ports';

import { getBackendLocation } from './backend-location';

describe('getBackendLocation', () => {
  it('connects to the host that served the bundle', () => {
    const { metro } = getPorts('development', 0);

    expect(getBackendLocation(`laptop.test:${metro}`).host).toBe('laptop.test');
  });

  it('applies the port offset of the bundle server to the emulators', () => {
    const expectedPorts = getPorts('development', 700);

    expect(getBackendLocation(`127.0.0.1:${expectedPorts.metro}`).ports).toEqual(expectedPorts);
  });
});
