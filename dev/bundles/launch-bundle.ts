import path from 'node:path';

import { bundleScript, prepareScript } from './bare-vm';
import type { LaunchInput, LaunchResult } from './launch-host';

export const SIGNED_OUT_LAUNCH: LaunchInput = { expectedText: 'Work e-mail', storageEntries: [] };

/** Returns a function that launches the Android bundle `source` in a bare VM, on a phone that is offline. */
export function prepareLaunch(source: string, input: LaunchInput): () => LaunchResult {
  const host = bundleScript(path.join(__dirname, 'launch-host.ts'), input);
  const runScript = prepareScript<LaunchResult>(`${host}\n${source}\n;globalThis.launchApp();`);

  return () => {
    const result = runScript();
    if (result.exceptions.length > 0) {
      throw new Error(`The bundle threw at launch:\n${result.exceptions.join('\n')}`);
    }
    if (result.durationMs === null) {
      throw new Error(
        `The bundle rendered ${JSON.stringify(result.texts)}; expected "${input.expectedText}"`,
      );
    }
    return result;
  };
}
