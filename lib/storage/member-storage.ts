import type * as z from 'zod/mini';

import type { KeyValueStorage } from '@/lib/services/app-services';

import { parseJson } from './parse-json';

/** `draft`, `outbox` and `setting` exist only on this device. The other areas copy server data. */
export type StorageArea = 'draft' | 'outbox' | 'setting' | 'identity' | 'directory' | 'cache';

export interface StorageKey<Value> {
  area: StorageArea;
  name: string;
  schema: z.ZodMiniType<Value>;
}

type EntryAddress = Pick<StorageKey<unknown>, 'area' | 'name'>;

interface Entry {
  json: string;
  byteCount?: number;
  parsed?: { value: unknown };
  hasFailedWrite?: boolean;
}

const MEMBERS_KEY_PREFIX = 'peerlight/v1/members/';
const SERVER_COPY_AREAS: readonly StorageArea[] = ['identity', 'directory', 'cache'];

// Android's AsyncStorage holds 6 MB and reads rows of up to 2 MB. These bounds leave 2 MB for drafts.
const AREA_BYTE_LIMITS: Partial<Record<StorageArea, number>> = { directory: 2_700_000, cache: 1_200_000 };
const MAX_CACHE_ENTRY_BYTES = 400_000;

function getByteCount(entry: Entry): number {
  entry.byteCount ??= new TextEncoder().encode(entry.json).length;
  return entry.byteCount;
}

/** One member's part of AsyncStorage, loaded into memory so that reads are synchronous. */
export class MemberStorage {
  private readonly listeners = new Set<() => void>();
  /** Keys that are gone from `entries` and may still be on the device. */
  private readonly failedRemovalKeys = new Set<string>();
  private closedAreas: readonly StorageArea[] | 'all' = [];

  private constructor(
    private readonly keyValueStorage: KeyValueStorage,
    private readonly keyPrefix: string,
    /** Keyed by storage key, least recently used first. */
    private readonly entries: Map<string, Entry>,
  ) {}

  /** Returns the members who have any entry on this device. */
  static async listMemberIds(keyValueStorage: KeyValueStorage): Promise<string[]> {
    const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(MEMBERS_KEY_PREFIX));
    return [...new Set(keys.flatMap((key) => key.slice(MEMBERS_KEY_PREFIX.length).split('/', 1)))];
  }

  static async open(keyValueStorage: KeyValueStorage, memberId: string): Promise<MemberStorage> {
    const keyPrefix = `${MEMBERS_KEY_PREFIX}${memberId}/`;
    const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = new Map<string, Entry>();
    for (const [key, json] of await keyValueStorage.multiGet(keys)) {
      if (json !== null) entries.set(key, { json });
    }
    return new MemberStorage(keyValueStorage, keyPrefix, entries);
  }

  /** Returns the same object until the entry changes, and undefined for a missing or unreadable entry. */
  read<Value>(key: StorageKey<Value>): Value | undefined {
    const entry = this.entries.get(this.getFullKey(key));
    if (!entry) return undefined;

    this.setMostRecentEntry(this.getFullKey(key), entry);
    entry.parsed ??= { value: parseJson(entry.json, key.schema) };
    return entry.parsed.value as Value | undefined;
  }

  /** Parses the entry on every call, so that keys with different schemas can each read a part of it. */
  readUncached<Value>(key: StorageKey<Value>): Value | undefined {
    const entry = this.entries.get(this.getFullKey(key));
    return entry && parseJson(entry.json, key.schema);
  }

  /** `read` returns `value` at once. The promise settles when the device has stored it or failed to. */
  async write<Value>(key: StorageKey<Value>, value: Value): Promise<void> {
    if (this.closedAreas === 'all' || this.closedAreas.includes(key.area)) return;

    const entry: Entry = { json: JSON.stringify(value), parsed: { value } };
    const byteLimit = AREA_BYTE_LIMITS[key.area];
    if (byteLimit && getByteCount(entry) > MAX_CACHE_ENTRY_BYTES) return this.remove(key);

    this.setMostRecentEntry(this.getFullKey(key), entry);
    this.notifyListeners();
    await Promise.all([
      byteLimit && this.evictEntries(key.area, byteLimit),
      this.keyValueStorage.setItem(this.getFullKey(key), entry.json).catch((error: unknown) => {
        entry.hasFailedWrite = true;
        throw error;
      }),
    ]);
  }

  /** Returns whether the value that `read` returns exists only in memory. */
  hasFailedWrite(address: EntryAddress): boolean {
    return this.entries.get(this.getFullKey(address))?.hasFailedWrite ?? false;
  }

  async remove(address: EntryAddress): Promise<void> {
    if (this.closedAreas !== 'all') await this.removeKeys([this.getFullKey(address)]);
  }

  listNames(area: StorageArea): string[] {
    const areaPrefix = this.getFullKey({ area, name: '' });
    return this.listKeys(area).map((key) => key.slice(areaPrefix.length));
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Removes the copies of server data and ignores later writes of them. Drafts and the outbox remain. */
  eraseServerCopies(): Promise<void> {
    this.closedAreas = SERVER_COPY_AREAS;
    return this.eraseByPrefix(SERVER_COPY_AREAS.map((area) => this.getFullKey({ area, name: '' })));
  }

  /** Removes every entry and ignores later writes, such as the autosave of a screen that unmounts. */
  eraseAll(): Promise<void> {
    this.closedAreas = 'all';
    return this.eraseByPrefix([this.keyPrefix]);
  }

  /** Leaves the device's entries as they are. From now on this instance reads as empty and changes nothing. */
  close(): void {
    this.closedAreas = 'all';
    this.entries.clear();
    this.failedRemovalKeys.clear();
  }

  private getFullKey({ area, name }: EntryAddress): string {
    return `${this.keyPrefix}${area}/${name}`;
  }

  private listKeys(area: StorageArea): string[] {
    const areaPrefix = this.getFullKey({ area, name: '' });
    return [...this.entries.keys()].filter((key) => key.startsWith(areaPrefix));
  }

  private setMostRecentEntry(fullKey: string, entry: Entry): void {
    this.entries.delete(fullKey);
    this.entries.set(fullKey, entry);
  }

  private evictEntries(area: StorageArea, byteLimit: number): Promise<void> {
    let byteCount = 0;
    const evictedKeys = this.listKeys(area)
      .reverse()
      .filter((key) => {
        const entry = this.entries.get(key);
        byteCount += entry ? getByteCount(entry) : 0;
        return byteCount > byteLimit;
      });
    return this.removeKeys(evictedKeys);
  }

  private eraseByPrefix(prefixes: readonly string[]): Promise<void> {
    const fullKeys = new Set([...this.entries.keys(), ...this.failedRemovalKeys]);
    return this.removeKeys([...fullKeys].filter((key) => prefixes.some((prefix) => key.startsWith(prefix))));
  }

  private async removeKeys(fullKeys: readonly string[]): Promise<void> {
    if (fullKeys.length === 0) return;
    for (const key of fullKeys) this.entries.delete(key);
    this.notifyListeners();
    await this.keyValueStorage.multiRemove(fullKeys).catch((error: unknown) => {
      for (const key of fullKeys) this.failedRemovalKeys.add(key);
      throw error;
    });
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
