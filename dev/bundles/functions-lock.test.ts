import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@/dev/backend/repository-root';
import { dependencies } from '@/functions/package.json';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'peerlight-lock-'));
  for (const file of ['package.json', 'package-lock.json', 'functions/package.json']) {
    cpSync(path.join(REPOSITORY_ROOT, file), path.join(directory, file));
  }
});
afterEach(() => rmSync(directory, { recursive: true }));

function readVersions(lockPath: string) {
  const { packages } = JSON.parse(readFileSync(path.join(directory, lockPath), 'utf8'));
  const entries = Object.entries<{ version: string }>(packages).filter(([name]) => name !== '');
  return Object.fromEntries(entries.map(([name, { version }]) => [name, version]));
}

it('locks the deployed dependencies at the versions of the root lock file', () => {
  // An empty cache shows that nothing is resolved from the registry.
  const env = { ...process.env, npm_config_cache: path.join(directory, 'cache') };
  execSync('npm run lock --prefix functions', { cwd: directory, env });

  const versions = readVersions('functions/package-lock.json');
  expect(Object.keys(versions)).toEqual(
    expect.arrayContaining(Object.keys(dependencies).map((name) => `node_modules/${name}`)),
  );
  expect(readVersions('package-lock.json')).toMatchObject(versions);
});
