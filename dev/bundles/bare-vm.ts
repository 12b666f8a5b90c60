import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { REPOSITORY_ROOT } from '../backend/repository-root';

const HERMES_PATH = process.env.HERMES_PATH;
const HERMES_COMPILER_PATH = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const RUN_TIMEOUT_MS = 120_000;

/** Both interpret bytecode, as a phone does. */
export const VM_NAME = HERMES_PATH ? 'Hermes' : 'node --jitless';

const SCRIPT_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'peerlight-vm-'));
process.once('exit', () => rmSync(SCRIPT_DIRECTORY, { recursive: true, force: true }));

/** Returns the source of `entryPath` and its imports, which reads `input` from the global `scriptInput`. */
export function bundleScript(entryPath: string, input: unknown): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    target: 'es2022',
  });
  // As the first statement, the input also keeps esbuild's "use strict" from applying to appended code.
  return `globalThis.scriptInput = ${JSON.stringify(input)};\n${outputFiles[0]?.text}`;
}

/** Returns the path of the bytecode, compiled with the flags of a store build. */
export function compileBytecode(sourcePath: string): string {
  const bytecodePath = path.join(mkdtempSync(path.join(SCRIPT_DIRECTORY, 'bytecode-')), 'script.hbc');
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(HERMES_COMPILER_PATH, [...flags, '-out', bytecodePath, sourcePath], { stdio: 'inherit' });
  return bytecodePath;
}

/**
 * Compiles `source`, which prints its result with `printResult`. Each call of the returned function runs
 * it in a new process. Its `setTimeout` ignores the delay.
 */
export function prepareScript<Result>(source: string): () => Result {
  const sourcePath = path.join(mkdtempSync(path.join(SCRIPT_DIRECTORY, 'source-')), 'script.js');
  writeFileSync(sourcePath, source);
  const vmArguments = HERMES_PATH
    ? ['-Xmicrotask-queue', compileBytecode(sourcePath)]
    : [
        '--jitless',
        '--no-expose-wasm',
        '--single-threaded',
        path.join(__dirname, 'run-script.js'),
        sourcePath,
      ];

  return () => {
    const output = execFileSync(HERMES_PATH ?? process.execPath, vmArguments, {
      encoding: 'utf8',
      timeout: RUN_TIMEOUT_MS,
    });
    return JSON.parse(output.trimEnd().split('\n').at(-1) ?? '');
  };
}
