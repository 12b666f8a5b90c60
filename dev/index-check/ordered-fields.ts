import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../backend/repository-root';

const QUERY_DIRECTORIES = ['lib', 'functions/src'];
const ORDERED_FIELD_PATTERN =
  /\b(?:orderBy|sum|average)\(\s*'([\w.]+)'|\bwhere\(\s*'([\w.]+)',\s*'(?:<=?|>=?|!=|not-in)'/g;

/** Returns the fields that `source` sorts by, aggregates or filters by range. */
export function findOrderedFieldPaths(source: string): string[] {
  return [...source.matchAll(ORDERED_FIELD_PATTERN)].flatMap((match) => match[1] ?? match[2] ?? []);
}

export function readQuerySources(): string[] {
  return QUERY_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith('.ts'))
      .map((filePath) => readFileSync(path.join(REPOSITORY_ROOT, directory, filePath), 'utf8')),
  );
}

export function readOrderedFieldPaths(): Set<string> {
  return new Set(readQuerySources().flatMap(findOrderedFieldPaths));
}
