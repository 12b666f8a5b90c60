import type {
  Change,
  DocumentSnapshot,
  FirestoreEvent,
  QueryDocumentSnapshot,
} from 'firebase-functions/firestore';

import { runIndependently } from './run-independently';

type DocumentEvent<Data> = FirestoreEvent<Data | undefined, { id: string }>;

export type CreateEvent = DocumentEvent<QueryDocumentSnapshot>;
export type UpdateEvent = DocumentEvent<Change<QueryDocumentSnapshot>>;
export type WriteEvent = DocumentEvent<Change<DocumentSnapshot>>;

interface TriggerEvents {
  applauseCreated: CreateEvent;
  deviceWritten: WriteEvent;
  feedbackCreated: CreateEvent;
  memberActivityWritten: WriteEvent;
  memberUpdated: UpdateEvent;
  photoCreated: CreateEvent;
  pushBatchCreated: CreateEvent;
  recognitionWritten: WriteEvent;
  reviewAnswersCreated: CreateEvent;
}

/** A handler is idempotent: when one fails, the platform delivers the event to all of them again. */
export type TriggerHandlers = {
  [Name in keyof TriggerEvents]: (event: TriggerEvents[Name]) => Promise<void>;
};

/** Returns a handler that runs every feature's handler of the trigger `name`. */
export function mergeTriggerHandlers<Name extends keyof TriggerEvents>(
  features: readonly { triggers?: Partial<TriggerHandlers> }[],
  name: Name,
): (event: TriggerEvents[Name]) => Promise<void> {
  const handlers = features.flatMap(({ triggers }) => triggers?.[name] ?? []) as TriggerHandlers[Name][];
  return (event) => runIndependently(handlers.map((handler) => () => handler(event)));
}
