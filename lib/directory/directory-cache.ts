import * as z from 'zod/mini';

import type { DirectoryMember } from '@/domain/directory/directory-member';
import {
  directoryRowSchema,
  fromDirectoryRow,
  toDirectoryRow,
  type DirectoryRow,
} from '@/domain/directory/directory-row';
import { MEMBERS_PER_STEP } from '@/domain/directory/directory-sync';
import type { Steps } from '@/domain/scheduling/steps';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

const SHARD_COUNT = 32;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

const shardSchema = z.array(directoryRowSchema);
// Validation takes several times as long as JSON.parse, so it is left to the reader of each row.
const unvalidatedShardSchema = z.custom<unknown[]>(Array.isArray);

const CURSOR_KEY: StorageKey<number> = { area: 'identity', name: 'directory-cursor', schema: z.number() };

function getShardKey(shardIndex: number): StorageKey<unknown[]> {
  return { area: 'directory', name: String(shardIndex), schema: unvalidatedShardSchema };
}

function getShardIndex(memberId: string): number {
  let sum = 0;
  for (let index = 0; index < memberId.length; index += 1) sum += memberId.charCodeAt(index);
  return sum % SHARD_COUNT;
}

/** Parses only the shard that holds `memberId`, and validates only that row. */
export function readStoredMember(storage: MemberStorage, memberId: string): DirectoryMember | undefined {
  const rows = storage.read(getShardKey(getShardIndex(memberId)));
  const { data } = directoryRowSchema.safeParse(
    rows?.find((row) => Array.isArray(row) && row[0] === memberId),
  );
  return data && fromDirectoryRow(data);
}

/** `cursor` is the `updatedAt` up to which `members` is complete, or 0 when a shard is missing or unreadable. */
export function* readDirectoryCache(
  storage: MemberStorage,
): Steps<{ members: DirectoryMember[]; cursor: number }> {
  const members: DirectoryMember[] = [];
  let cursor = storage.read(CURSOR_KEY) ?? 0;
  for (const shardIndex of SHARD_INDEXES) {
    const { data: rows } = shardSchema.safeParse(storage.read(getShardKey(shardIndex)));
    if (rows) members.push(...rows.map(fromDirectoryRow));
    else cursor = 0;
    if (members.length > MEMBERS_PER_STEP) yield;
  }
  return { members, cursor };
}

/** Rewrites the missing shards and those that hold `changedIds`, then the cursor. */
export async function writeDirectoryCache(
  storage: MemberStorage,
  members: Iterable<DirectoryMember>,
  changedIds: readonly string[],
  cursor: number,
): Promise<void> {
  const missingIndexes = SHARD_INDEXES.filter((shardIndex) => !storage.read(getShardKey(shardIndex)));
  const rowsByShard = new Map<number, DirectoryRow[]>(
    [...missingIndexes, ...changedIds.map(getShardIndex)].map((shardIndex) => [shardIndex, []]),
  );
  for (const member of members) rowsByShard.get(getShardIndex(member.id))?.push(toDirectoryRow(member));

  await Promise.all(
    [...rowsByShard].map(([shardIndex, rows]) => storage.write(getShardKey(shardIndex), rows)),
  );
  await storage.write(CURSOR_KEY, cursor);
}
