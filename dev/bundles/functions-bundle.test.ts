import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@/dev/backend/repository-root';
import { dependencies } from '@/functions/package.json';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'peerlight-bundle-'));
  mkdirSync(path.join(directory, 'node_modules'));
  for (const name of Object.keys(dependencies)) {
    symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules', name), path.join(directory, 'node_modules', name));
  }
});
afterEach(() => rmSync(directory, { recursive: true }));

it('loads with only the dependencies that a deployment installs', () => {
  const bundlePath = path.join(directory, 'index.js');
  execFileSync(process.execPath, [path.join(REPOSITORY_ROOT, 'functions/esbuild.config.js'), bundlePath]);

  const exportNames = execFileSync(process.execPath, ['--print', 'Object.keys(require("./index.js"))'], {
    cwd: directory,
    encoding: 'utf8',
  });

  expect(exportNames).toContain('signIn');
});
