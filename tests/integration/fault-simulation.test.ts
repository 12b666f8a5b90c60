import { clearFirestore } from '@/tests/support/clear-firestore';
import { runSimulation, sumCounts } from '@/tests/support/simulation/run-simulation';

const SEEDS = (process.env.PEERLIGHT_SIMULATION_SEEDS ?? '1').split(',');
const OPERATION_COUNT = Number(process.env.PEERLIGHT_SIMULATION_OPERATIONS ?? 100);
const TIMEOUT_MS = 300_000 + OPERATION_COUNT * 500;

beforeEach(clearFirestore);

it.each(SEEDS)(
  'loses, duplicates and leaks nothing under random faults with seed %s',
  async (seed) => {
    const { operationCounts, faultCounts, refusalCounts, requiredWriteCount, violations } =
      await runSimulation({
        seed,
        operationCount: OPERATION_COUNT,
      });

    process.stdout.write(
      `Seed ${seed}: ${requiredWriteCount} confirmed writes, ${violations.length} violations\n` +
        violations.map((violation) => `  ${violation}\n`).join('') +
        `  ${sumCounts(operationCounts)} operations ${JSON.stringify(operationCounts)}\n` +
        `  ${sumCounts(faultCounts)} faults ${JSON.stringify(faultCounts)}\n` +
        `  ${sumCounts(refusalCounts)} refusals ${JSON.stringify(refusalCounts)}\n`,
    );
    expect(violations).toEqual([]);
  },
  TIMEOUT_MS,
);
