import * as z from 'zod/mini';

import type { DirectoryMember } from '@/domain/directory/directory-member';
import {
  directoryRowSchema,
  fromDirectoryRow,
  toDirectoryRow,
  type DirectoryRow,
} from '@/domain/directory/directory-row';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

const SHARD_COUNT = 32;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

const shardSchema = z.array(directoryRowSchema);

const CURSOR_KEY: StorageKey<number> = { area: 'identity', name: 'directory-cursor', schema: z.number() };

function getShardKey(shardIndex: number): StorageKey<DirectoryRow[]> {
  return { area: 'directory', name: String(shardIndex), schema: shardSchema };
}

function getShardIndex(memberId: string): number {
  let sum = 0;
  for (let index = 0; index < memberId.length; index += 1) sum += memberId.charCodeAt(index);
  return sum % SHARD_COUNT;
}

/** `cursor` is the `updatedAt` up to which `members` is complete, or 0 when a shard is missing. */
export function readDirectoryCache(storage: MemberStorage): { members: DirectoryMember[]; cursor: number } {
  const shards = SHARD_INDEXES.map((shardIndex) => storage.read(getShardKey(shardIndex)));
  return {
    members: shards.flatMap((rows) => rows?.map(fromDirectoryRow) ?? []),
    cursor: shards.every((rows) => rows !== undefined) ? (storage.read(CURSOR_KEY) ?? 0) : 0,
  };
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
