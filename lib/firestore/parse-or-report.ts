import type { DocumentSnapshot } from 'firebase/firestore';
import type * as z from 'zod/mini';

import { parseDocument } from '@/domain/validation/parse-document';
import type { CrashReporter } from '@/lib/crash-reports/crash-reporter';

/** Returns undefined for a document that fails `schema`, such as one with an enum value from a later release. */
export function parseOrReport<Document>(
  snapshot: DocumentSnapshot,
  schema: z.ZodMiniType<Document>,
  crashReporter: CrashReporter,
): Document | undefined {
  try {
    return parseDocument(snapshot, schema);
  } catch (cause) {
    crashReporter.reportError(
      new Error(`A document of ${snapshot.ref.parent.id} fails its schema`, { cause }),
    );
    return undefined;
  }
}
