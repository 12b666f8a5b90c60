import { setTimeout as delay } from 'node:timers/promises';

import * as formOperations from './form-operations';
import * as noteOperations from './note-operations';
import type { SimulationContext } from './simulation-context';

const MAX_PAUSE_MS = 400;

/** Each resolves to false when the screen offers no such action, for example on a note that has not loaded. */
const OPERATIONS = [...Object.values(formOperations), ...Object.values(noteOperations)];

/** Performs one random user action, then pauses while the app sends. Resolves to the action's name. */
export async function performOperation(context: SimulationContext): Promise<string> {
  let operation = context.random.drawItem(OPERATIONS);
  while (!(await operation(context))) operation = context.random.drawItem(OPERATIONS);

  await delay(context.random.drawInteger(MAX_PAUSE_MS));
  return operation.name;
}
