import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { millisecondsInMinute } from 'date-fns/constants';

import { REPOSITORY_ROOT } from './repository-root';
import type { Backend } from './start-backend';

const SWEEP_SCRIPT = `
  const { sweep, quarterHourSweep } = require('./build/index.js');
  const event = { scheduleTime: process.argv[1] };
  Promise.all([sweep.run(event), quarterHourSweep.run(event)]).then(() => process.exit());
`;

/** Runs the built sweeps as if scheduled at `timestamp`. A new process each time loads the latest bundle. */
export function spawnSweep(timestamp: number, environment: Backend['environment'] = {}): ChildProcess {
  return spawn(process.execPath, ['--eval', SWEEP_SCRIPT, new Date(timestamp).toISOString()], {
    cwd: path.join(REPOSITORY_ROOT, 'functions'),
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Stands in for Cloud Scheduler, which the emulators lack. */
export function scheduleSweep({ environment }: Backend): void {
  setInterval(() => spawnSweep(Date.now(), environment), millisecondsInMinute).unref();
}
