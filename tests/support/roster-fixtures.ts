import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readRosterFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/rosters', fileName));
}
