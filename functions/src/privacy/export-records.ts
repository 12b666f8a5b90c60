import { Timestamp, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';

import { firestore } from '../platform/firebase';

export type ExportRecord = Record<string, unknown> & { id: string };
export type RecordSections = Record<string, ExportRecord[]>;

function toExportRecord(snapshot: DocumentSnapshot): ExportRecord {
  const fields = Object.entries(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  ]);
  return { id: snapshot.id, ...Object.fromEntries(fields) };
}

/** Returns the union of the queries' results. */
export async function queryRecords(queries: readonly Query[]): Promise<ExportRecord[]> {
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  const documentsById = new Map(snapshots.flatMap(({ docs }) => docs).map((doc) => [doc.id, doc]));
  return Array.from(documentsById.values(), toExportRecord);
}

/** Skips repeated ids and missing documents. */
export async function readRecords(collection: string, ids: readonly string[]): Promise<ExportRecord[]> {
  if (ids.length === 0) return [];

  const references = Array.from(new Set(ids), (id) => firestore.collection(collection).doc(id));
  return (await firestore.getAll(...references)).filter(({ exists }) => exists).map(toExportRecord);
}
