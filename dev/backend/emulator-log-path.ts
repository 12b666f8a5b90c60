import path from 'node:path';

import { REPOSITORY_ROOT } from './repository-root';

/** Receives the output of the emulators and the functions during a test run. */
export const EMULATOR_LOG_PATH = path.join(REPOSITORY_ROOT, 'emulators.log');
