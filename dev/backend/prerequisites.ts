import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from './addresses';
import type { PortName, Ports } from './ports';

export function requireEmulatorPrograms(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found on PATH. The Firestore emulator needs a JDK; see README.md.');
  }
  // "firebase --version" would load the whole CLI, which takes seconds.
  if (spawnSync('sh', ['-c', 'command -v firebase']).status !== 0) {
    throw new Error('The Firebase CLI was not found on PATH. Run "npm install --global firebase-tools@14".');
  }
}

export async function requireFreePorts(ports: Ports, portNames: readonly PortName[]): Promise<void> {
  for (const portName of portNames) {
    const server = createServer().listen(ports[portName], LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(
        `Port ${ports[portName]} (${portName}) is in use. ` +
          'Stop the process that holds it, or set PEERLIGHT_PORT_OFFSET to another multiple of 100.',
        { cause },
      );
    }
    await once(server.close(), 'close');
  }
}
