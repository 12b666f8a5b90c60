import { type BackendProfile, getPorts, type Ports } from './ports';

export const LOOPBACK_HOST = '127.0.0.1';

// The "demo-" prefix stops the Firebase CLI from contacting a real project.
const PROJECT_ID = 'demo-peerlight';
const FUNCTIONS_REGION = 'us-central1';

export interface BackendAddresses {
  projectId: string;
  /** The host that clients connect to: loopback, or this machine's LAN address. */
  host: string;
  /** The interface that client-facing servers listen on. */
  bindHost: string;
  ports: Ports;
  /** Base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

export function getBackendAddresses(profile: BackendProfile, lanAddress?: string): BackendAddresses {
  const ports = getPorts(profile);
  const host = lanAddress ?? LOOPBACK_HOST;
  return {
    projectId: PROJECT_ID,
    host,
    bindHost: lanAddress === undefined ? LOOPBACK_HOST : '0.0.0.0',
    ports,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}

/** The variables that point the Admin SDK at the emulators. */
export function getAdminSdkEnvironment(
  { projectId, ports }: BackendAddresses,
  isFirestoreOnly = false,
): Record<string, string> {
  return {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    ...(isFirestoreOnly ? {} : { FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}` }),
    METADATA_SERVER_DETECTION: 'none',
  };
}
