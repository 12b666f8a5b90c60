import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

import { DOUBLE_TAP_INTERVAL_MS } from '@/context/input-events-context';
import { LOOPBACK_HOST } from '@/dev/backend/addresses';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const searchDirectories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => searchDirectories.map((directory) => path.join(directory, name)));

  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error('Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Launches a browser that can reach no host but loopback. */
export function launchBrowser(executablePath: string): Promise<Browser> {
  return chromium.launch({
    executablePath,
    // The app would take two quick clicks on one spot for a double tap, and ignore the second.
    slowMo: DOUBLE_TAP_INTERVAL_MS,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--no-proxy-server',
      '--font-render-hinting=none',
      '--disable-lcd-text',
      '--disable-gpu',
    ],
    // startBackend handles these signals, and the browser is killed when the process exits.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}
