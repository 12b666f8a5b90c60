import { setTimeout as delay } from 'node:timers/promises';

import * as formOperations from './form-operations';
import * as goalOperations from './goal-operations';
import * as noteOperations from './note-operations';
import type { Operation, SimulationContext } from './simulation-context';

const MAX_PAUSE_MS = 150;

const OPERATIONS: Operation[] = [
  ...Object.values(formOperations),
  ...Object.values(goalOperations),
  ...Object.values(noteOperations),
];

/**
 * Performs `operation`, or random ones until the screen offers one, then pauses while the app sends.
 * Resolves to the name of the operation that was performed.
 */
export async function performOperation(
  context: SimulationContext,
  operation = context.random.pickItem(OPERATIONS),
): Promise<string> {
  if (!(await operation(context))) return performOperation(context);

  if (context.client.isOnline) await delay(context.random.pickInteger(MAX_PAUSE_MS));
  return operation.name;
}
