import { downloadDirectoryContract } from '@/domain/directory/directory-sync';
import * as callables from '@/lib/callables/call-function';

import { registerTeardown } from './teardown';

/** Delays the request for a large directory until the returned function is called. */
export function holdDirectoryDownload(): () => void {
  const { callFunction } = callables;
  let releaseBarrier: () => void;
  const barrier = new Promise<void>((resolve) => (releaseBarrier = resolve));
  const spy = jest.spyOn(callables, 'callFunction').mockImplementation(async (context, contract, input) => {
    if (contract.name === downloadDirectoryContract.name) await barrier;
    return callFunction(context, contract, input);
  });
  registerTeardown('test', async () => spy.mockRestore());

  return () => {
    spy.mockRestore();
    releaseBarrier();
  };
}
