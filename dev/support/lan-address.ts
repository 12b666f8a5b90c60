import { networkInterfaces } from 'node:os';

/** Returns REACT_NATIVE_PACKAGER_HOSTNAME, which Expo also reads, or the first external IPv4 address. */
export function findLanAddress(): string {
  const lanAddress =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;

  if (lanAddress === undefined) {
    throw new Error('--lan found no network address. Join a network, or set REACT_NATIVE_PACKAGER_HOSTNAME.');
  }
  return lanAddress;
}
