import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { operations, seeds } = parseArgs({
  options: {
    operations: { type: 'string', default: '1000' },
    seeds: { type: 'string', default: '1' },
  },
}).values;

if (!/^[1-9]\d*$/.test(operations)) {
  console.error(`--operations is "${operations}"; expected a positive integer`);
  process.exit(1);
}

const { status } = spawnSync('npm', ['test', '--', 'tests/integration/fault-simulation.test.ts'], {
  stdio: 'inherit',
  env: { ...process.env, PEERLIGHT_SIMULATION_OPERATIONS: operations, PEERLIGHT_SIMULATION_SEEDS: seeds },
});
process.exit(status ?? 1);
