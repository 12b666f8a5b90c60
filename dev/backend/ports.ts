/** Development and tests use separate ports, so `npm test` can run while `npm run dev` does. */
export type BackendProfile = 'development' | 'test' | 'second_test';

const BASE_PORTS: Record<BackendProfile, number> = { development: 14000, test: 14050, second_test: 14070 };
const PORT_OFFSET_STEP = 100;
const MAX_PORT_OFFSET = 2000;

const PORT_NAMES = [
  'metro',
  'auth',
  'firestore',
  'functions',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'smtp',
  'mailbox',
  'push',
  'oidc',
] as const;

export type PortName = (typeof PORT_NAMES)[number];
export type Ports = Record<PortName, number>;

function readPortOffset(): number {
  const offset = Number(process.env.PEERLIGHT_PORT_OFFSET ?? 0);
  if (offset % PORT_OFFSET_STEP !== 0 || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(
      `PEERLIGHT_PORT_OFFSET is "${process.env.PEERLIGHT_PORT_OFFSET}"; ` +
        `it must be a multiple of ${PORT_OFFSET_STEP} from 0 to ${MAX_PORT_OFFSET}.`,
    );
  }
  return offset;
}

export function getPorts(profile: BackendProfile, portOffset: number = readPortOffset()): Ports {
  const firstPort = BASE_PORTS[profile] + portOffset;
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, firstPort + index])) as Ports;
}
