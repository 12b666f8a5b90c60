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
const UPDATE_INDEXES_FLAG = '--update-indexes';

/** Returns the selected test files, relative to the repository root. */
function listTestPaths(jestArguments: string[]): string[] {
  const { status, stdout } = spawnSync(
    process.execPath,
    [JEST_PATH, '--listTests', '--forceExit=false', ...jestArguments],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) throw new Error('Jest could not list the test files.');
  return stdout
    .split('\n')
    .filter((line) => path.isAbsolute(line))
    .map((testPath) => path.relative(REPOSITORY_ROOT, testPath));
}

async function startRequiredBackend(testPaths: string[]): Promise<Backend | null> {
  const backendTestPaths = testPaths.filter((testPath) => testPath.startsWith('tests/'));
  if (backendTestPaths.length === 0) return null;

  console.log(`Starting the emulators. Their output goes to ${path.basename(EMULATOR_LOG_PATH)}.`);
  const log = createWriteStream(EMULATOR_LOG_PATH);
  return startBackend({
    profile: 'test',
    isFirestoreOnly: backendTestPaths.every((testPath) => testPath.startsWith('tests/rules/')),
    onLogLine: (line) => log.write(`${line}\n`),
  });
}

async function runJest(
  jestArguments: string[],
  testCount: number,
  backend: Backend | null,
): Promise<boolean> {
  const hasWorkerArgument = jestArguments.some((argument) =>
    /^(--maxWorkers|-w|--runInBand|-i)/.test(argument),
  );
  const workerArguments = testCount > 1 ? ['--maxWorkers=2', '--workerIdleMemoryLimit=1GB'] : ['--runInBand'];
  const jest = spawn(
    process.execPath,
    [JEST_PATH, ...(hasWorkerArgument ? [] : workerArguments), ...jestArguments],
    { stdio: 'inherit', env: { ...process.env, ...backend?.environment } },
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
  const backend = await startRequiredBackend(testPaths);
  try {
    const hasPassed = await runJest(jestArguments, testPaths.length, backend);
    if (backend === null) return hasPassed;
    const hasAllIndexes = await checkIndexes(backend, commandArguments.includes(UPDATE_INDEXES_FLAG));
    return hasPassed && (hasAllIndexes || isPartialRun);
  } finally {
    await backend?.stop();
  }
}

runTests(process.argv.slice(2)).then(
  (hasPassed) => process.exit(hasPassed ? 0 : 1),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
