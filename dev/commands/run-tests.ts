import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';

import { EMULATOR_LOG_PATH } from '../backend/emulator-log-path';
import { REPOSITORY_ROOT } from '../backend/repository-root';
import { type Backend, startBackend } from '../backend/start-backend';
import { addIndexes, fetchMissingIndexes } from '../index-check/check-indexes';
import { formatIndex } from '../index-check/composite-index';

const JEST_PATH = require.resolve('jest/bin/jest');
const JEST_RUNNER_PATH = path.join(REPOSITORY_ROOT, 'tests/support/jest/run-jest.js');
// Rendering allocates fast, and a larger young generation cuts the time spent collecting it.
const NODE_FLAGS = ['--max-semi-space-size=64', '--max-old-space-size=4096'];
const UPDATE_INDEXES_FLAG = '--update-indexes';
const WORKER_PROFILES = ['test', 'second_test'] as const;
// For fewer files, starting a second backend takes longer than it saves.
const MIN_PARALLEL_FILE_COUNT = 8;

function getWorkerCount(testPaths: string[]): number {
  return testPaths.length >= MIN_PARALLEL_FILE_COUNT ? WORKER_PROFILES.length : 1;
}

/** Returns the selected test files, relative to the repository root. */
function listTestPaths(jestArguments: string[]): string[] {
  const { status, stdout } = spawnSync(process.execPath, [JEST_PATH, '--listTests', ...jestArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) throw new Error('Jest could not list the test files.');
  return stdout
    .split('\n')
    .filter((line) => path.isAbsolute(line))
    .map((testPath) => path.relative(REPOSITORY_ROOT, testPath));
}

// Each worker has its own backend: while one client ends a Listen stream, the Firestore emulator can
// answer another client's commit with UNKNOWN, and one file's triggers would delay another's.
function startRequiredBackends(testPaths: string[]): Promise<Backend[]> {
  const backendTestPaths = testPaths.filter((testPath) => testPath.startsWith('tests/'));
  if (backendTestPaths.length === 0) return Promise.resolve([]);

  console.log(`Starting the emulators. Their output goes to ${path.basename(EMULATOR_LOG_PATH)}.`);
  const log = createWriteStream(EMULATOR_LOG_PATH);
  const isFirestoreOnly = backendTestPaths.every((testPath) => testPath.startsWith('tests/rules/'));
  return Promise.all(
    WORKER_PROFILES.slice(0, getWorkerCount(testPaths)).map((profile) =>
      startBackend({ profile, isFirestoreOnly, onLogLine: (line) => log.write(`${line}\n`) }),
    ),
  );
}

async function runJest(jestArguments: string[], workerCount: number, backends: Backend[]): Promise<boolean> {
  // A restarted worker resolves and reads every module again, which takes about 10 s.
  const workerArguments = [`--maxWorkers=${workerCount}`, '--workerIdleMemoryLimit=2GB'];
  const environments = backends.map(({ environment }, index) => ({
    ...environment,
    PEERLIGHT_TEST_PROFILE: WORKER_PROFILES[index],
  }));
  const jest = spawn(
    process.execPath,
    [...NODE_FLAGS, JEST_RUNNER_PATH, ...workerArguments, ...jestArguments],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        NODE_ENV: 'test',
        ...environments[0],
        PEERLIGHT_TEST_ENVIRONMENTS: JSON.stringify(environments),
      },
    },
  );
  process.once('exit', () => jest.kill());
  const [exitCode] = await once(jest, 'exit');
  return exitCode === 0;
}

/** Returns whether firestore.indexes.json now serves every query that the tests ran. */
async function checkIndexes({ addresses }: Backend, shouldUpdate: boolean): Promise<boolean> {
  const missingIndexes = await fetchMissingIndexes(addresses);
  if (missingIndexes.length === 0) return true;

  if (shouldUpdate) await addIndexes(missingIndexes);
  console.log(
    shouldUpdate
      ? '\nAdded to firestore.indexes.json:'
      : `\nMissing from firestore.indexes.json (run "npm test -- ${UPDATE_INDEXES_FLAG}" to add them):`,
  );
  for (const index of missingIndexes) console.log(`  ${formatIndex(index)}`);
  return shouldUpdate;
}

async function runTests(commandArguments: string[]): Promise<boolean> {
  const jestArguments = commandArguments.filter((argument) => argument !== UPDATE_INDEXES_FLAG);
  const isPartialRun = jestArguments.some((argument) => !argument.startsWith('-'));
  const testPaths = listTestPaths(jestArguments);
  const backends = await startRequiredBackends(testPaths);
  try {
    const hasPassed = await runJest(jestArguments, getWorkerCount(testPaths), backends);
    let hasAllIndexes = true;
    for (const backend of backends) {
      if (!(await checkIndexes(backend, commandArguments.includes(UPDATE_INDEXES_FLAG))))
        hasAllIndexes = false;
    }
    return hasPassed && (hasAllIndexes || isPartialRun);
  } finally {
    await Promise.all(backends.map((backend) => backend.stop()));
  }
}

runTests(process.argv.slice(2)).then(
  (hasPassed) => process.exit(hasPassed ? 0 : 1),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
