import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import type { BackendAddresses } from '../backend/addresses';
import { REPOSITORY_ROOT } from '../backend/repository-root';
import { type CompositeIndex, findMissingIndexes, formatIndex } from './composite-index';
import { readOrderedFieldPaths } from './ordered-fields';

const INDEX_FILE_PATH = path.join(REPOSITORY_ROOT, 'firestore.indexes.json');

interface IndexUsage {
  reports?: { index: Omit<CompositeIndex, 'collectionGroup'> & { name: string } }[];
}

function readIndexFile(): { indexes: CompositeIndex[] } {
  return JSON.parse(readFileSync(INDEX_FILE_PATH, 'utf8'));
}

/** The emulator enforces no index, but records the one that each query, listener and aggregation would use. */
async function fetchReportedIndexes({ host, ports, projectId }: BackendAddresses): Promise<CompositeIndex[]> {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok)
    throw new Error(`The emulator's indexUsage request failed with status ${response.status}`);

  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.replace(/^.*\/collectionGroups\/([^/]+)\/.*$/, '$1'),
    queryScope,
    fields,
  }));
}

/** Returns the indexes that the queries since the emulator started need, and firestore.indexes.json lacks. */
export async function fetchMissingIndexes(addresses: BackendAddresses): Promise<CompositeIndex[]> {
  return findMissingIndexes(
    await fetchReportedIndexes(addresses),
    readIndexFile().indexes,
    readOrderedFieldPaths(),
  );
}

export async function addIndexes(newIndexes: readonly CompositeIndex[]): Promise<void> {
  const indexFile = readIndexFile();
  const indexes = [...indexFile.indexes, ...newIndexes].sort((left, right) =>
    formatIndex(left).localeCompare(formatIndex(right), 'en'),
  );
  const prettierOptions = { ...(await resolveConfig(INDEX_FILE_PATH)), filepath: INDEX_FILE_PATH };
  writeFileSync(INDEX_FILE_PATH, await format(JSON.stringify({ ...indexFile, indexes }), prettierOptions));
}
