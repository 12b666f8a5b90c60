import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

/** One change to the stored documents of every organisation. */
export interface Migration {
  /** Consecutive, from 2. Version 1 is the first release's format. */
  version: number;
  description: string;
  /** The collection whose documents `migrateDocument` visits. */
  collection: string;
  /**
   * Writes through `transaction` only, and returns whether it wrote. It is idempotent, because a resumed
   * run repeats its last page and the deployed functions already write the new format.
   */
  migrateDocument(document: QueryDocumentSnapshot, transaction: Transaction): Promise<boolean>;
}
