type TeardownScope = 'test' | 'file';
type Teardown = () => Promise<void> | void;

const teardownsByScope: Record<TeardownScope, Teardown[]> = { test: [], file: [] };

/** Registers cleanup for the end of the current test or test file. */
export function registerTeardown(scope: TeardownScope, teardown: Teardown): void {
  teardownsByScope[scope].push(teardown);
}

/** Runs the scope's teardowns in reverse order of registration. */
export async function runTeardowns(scope: TeardownScope): Promise<void> {
  for (const teardown of teardownsByScope[scope].splice(0).reverse()) await teardown();
}
