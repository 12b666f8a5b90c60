import type * as z from 'zod/mini';

/** The fields that client and admin SDK document snapshots share. */
export interface DocumentSnapshotLike {
  id: string;
  data(): Record<string, unknown> | undefined;
}

function isFirestoreTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Parses a snapshot into plain JSON, with its `id` and with top-level timestamps as epoch milliseconds. */
export function parseDocument<Document>(
  snapshot: DocumentSnapshotLike,
  schema: z.ZodMiniType<Document>,
): Document {
  const fields = Object.entries(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    isFirestoreTimestamp(value) ? Math.ceil(value.toMillis()) : value,
  ]);
  return schema.parse({ ...Object.fromEntries(fields), id: snapshot.id });
}
