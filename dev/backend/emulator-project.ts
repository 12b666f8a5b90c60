import { mkdirSync, mkdtempSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type BackendAddresses, LOOPBACK_HOST } from './addresses';
import type { FunctionSettings } from './local-server';
import { REPOSITORY_ROOT } from './repository-root';

function createFirebaseConfig({ bindHost, ports }: BackendAddresses): object {
  const deployConfig = JSON.parse(readFileSync(path.join(REPOSITORY_ROOT, 'firebase.json'), 'utf8'));
  return {
    firestore: { rules: path.join(REPOSITORY_ROOT, deployConfig.firestore.rules) },
    functions: { source: 'functions', runtime: deployConfig.functions.runtime },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
    },
  };
}

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/**
 * Creates a temporary Firebase project directory that links to the built functions, and returns its
 * path. Ports, settings and logs live there, so backends that run at the same time share no file.
 */
export function createEmulatorProject(
  addresses: BackendAddresses,
  settings: Required<FunctionSettings>,
): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'peerlight-'));
  mkdirSync(path.join(projectDirectory, 'functions'));

  for (const linkedPath of ['node_modules', 'functions/package.json', 'functions/build']) {
    symlinkSync(path.join(REPOSITORY_ROOT, linkedPath), path.join(projectDirectory, linkedPath));
  }
  writeFileSync(
    path.join(projectDirectory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(addresses)),
  );
  writeFileSync(path.join(projectDirectory, 'functions/.env.local'), formatDotenv(settings.parameters));
  writeFileSync(path.join(projectDirectory, 'functions/.secret.local'), formatDotenv(settings.secrets));
  return projectDirectory;
}
