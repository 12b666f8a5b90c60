import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import type { BackendAddresses } from '@/dev/backend/addresses';
import { getPorts } from '@/dev/backend/ports';
import { requireFreePorts } from '@/dev/backend/prerequisites';
import type { ReceivedMail } from '@/dev/backend/received-mail';
import { REPOSITORY_ROOT } from '@/dev/backend/repository-root';
import { startBackend } from '@/dev/backend/start-backend';
import { scheduleSweep } from '@/dev/backend/sweep-schedule';
import { getEmailAddress, MEMBER_IDS } from '@/dev/seed/demo-ids';
import { seedBackend } from '@/dev/seed/seed-backend';
import { spawnExpo } from '@/dev/support/expo-process';
import { findLanAddress } from '@/dev/support/lan-address';
import { runCommand } from '@/dev/support/run-command';

// The Firebase CLI prefixes a function's own output with ">" and its warnings with "⚠".
const RELEVANT_LOG_LINE_PATTERN = /^(>|⚠)/;
// These repeat on every callable request and on every reload of the functions.
const REPETITIVE_LOG_LINE_PATTERN = /"severity":"DEBUG"|"outcome":"success"|requested "node" version/;

function printMail({ recipients, subject, text }: ReceivedMail): void {
  const quotedText = text.trim().replace(/^/gm, '│ ');
  console.log(`\n┌ E-mail to ${recipients.join(', ')}: ${subject}\n${quotedText}\n└\n`);
}

function printLogLine(line: string): void {
  if (RELEVANT_LOG_LINE_PATTERN.test(line) && !REPETITIVE_LOG_LINE_PATTERN.test(line)) console.log(line);
}

function printUsage({ host, ports }: BackendAddresses): void {
  console.log(`
Web preview: http://${host}:${ports.metro}
Choose "Test logins" in the app, or sign in by e-mail and read the code here:
  admin     ${getEmailAddress(MEMBER_IDS.admin)}
  manager   ${getEmailAddress(MEMBER_IDS.manager)}
  employee  ${getEmailAddress(MEMBER_IDS.employee)}
`);
}

/** The emulator reloads the functions whenever their bundle changes. */
function watchFunctions(): void {
  // esbuild's watch mode ends when its stdin closes, which happens when this process exits.
  spawn('npm', ['run', 'build', '--silent', '--workspace', 'functions', '--', '--watch'], {
    cwd: REPOSITORY_ROOT,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
}

async function runExpoServer({ host, ports }: BackendAddresses, isLanEnabled: boolean): Promise<number> {
  const env = {
    ...process.env,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // A lazy bundle's URL cannot address a module outside dev/, which is Metro's server root.
    EXPO_NO_METRO_LAZY: '1',
  };
  const expo = spawnExpo(
    ['start', '--go', '--port', String(ports.metro), isLanEnabled ? '--lan' : '--localhost'],
    { stdio: 'inherit', env },
  );
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 1;
}

async function startDevelopment(): Promise<number> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const lanAddress = values.lan ? findLanAddress() : undefined;
  await requireFreePorts(getPorts('development'), ['metro']);

  // The emulator forks a process of about 90 MB for each concurrent call, and never terminates it.
  process.env.FUNCTIONS_EMULATOR_PARALLEL ??= '1';
  console.log('Starting the Firebase emulators…');
  let isBackendReady = false;
  const backend = await startBackend({
    profile: 'development',
    lanAddress,
    onMessage: printMail,
    onLogLine: (line) => isBackendReady && printLogLine(line),
  });

  try {
    console.log('Seeding the demo company…');
    await seedBackend(backend);
    isBackendReady = true;
    watchFunctions();
    scheduleSweep(backend);
    printUsage(backend.addresses);
    return await runExpoServer(backend.addresses, values.lan);
  } finally {
    await backend.stop();
  }
}

runCommand(startDevelopment);
