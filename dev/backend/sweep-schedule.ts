import { spawn } from 'node:child_process';
import path from 'node:path';

import { millisecondsInMinute } from 'date-fns/constants';

import { REPOSITORY_ROOT } from './repository-root';
import type { Backend } from './start-backend';

const SWEEP_SCRIPT = `
  require('./build/index.js').sweep.run({ scheduleTime: new Date().toISOString() }).then(() => process.exit());
`;

/** Stands in for Cloud Scheduler, which the emulators lack. A process per sweep loads the latest bundle. */
export function scheduleSweep({ environment }: Backend): void {
  setInterval(() => {
    spawn(process.execPath, ['--eval', SWEEP_SCRIPT], {
      cwd: path.join(REPOSITORY_ROOT, 'functions'),
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'inherit', 'inherit'],
    });
  }, millisecondsInMinute).unref();
}
