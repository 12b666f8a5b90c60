import * as z from 'zod/mini';

import { createMemoryStorage } from '@/tests/support/device/memory-storage';

import { MemberStorage } from './member-storage';

const LARGE_VALUE = 'x'.repeat(350_000);

let disk;
beforeEach(() => {
  disk = { entries: new Map(), isWriteFailing: false };
});

const createKey = (area, name) => ({ area, name, schema: z.string() });
const openStorage = (memberId = 'ada') =>
  MemberStorage.open(createMemoryStorage(disk, new AbortController().signal), memberId);

it('does not show one member’s entries to a member whose id is a prefix', async () => {
  await (await openStorage('ada2')).write(createKey('draft', 'note'), 'private');

  expect((await openStorage('ada')).listNames('draft')).toEqual([]);
});

it('evicts the least recently used cache entry past the byte limit', async () => {
  const storage = await openStorage();
  for (const name of ['a', 'b', 'c']) await storage.write(createKey('cache', name), LARGE_VALUE);
  storage.read(createKey('cache', 'a'));

  await storage.write(createKey('cache', 'd'), LARGE_VALUE);

  expect((await openStorage()).listNames('cache').sort()).toEqual(['a', 'c', 'd']);
});

it('never evicts a draft', async () => {
  const storage = await openStorage();

  for (const name of ['a', 'b', 'c', 'd', 'e']) await storage.write(createKey('draft', name), LARGE_VALUE);

  expect((await openStorage()).listNames('draft')).toHaveLength(5);
});

it('removes the outdated copy when a cache entry becomes too large', async () => {
  const storage = await openStorage();
  await storage.write(createKey('cache', 'feed'), 'small');

  await storage.write(createKey('cache', 'feed'), LARGE_VALUE.repeat(2));

  expect(disk.entries.size).toBe(0);
});

it('accepts a draft but no cache entry after eraseServerCopies', async () => {
  const storage = await openStorage();
  await storage.eraseServerCopies();

  await storage.write(createKey('cache', 'feed'), 'late snapshot');
  await storage.write(createKey('draft', 'note'), 'late autosave');

  expect([...disk.entries.values()]).toEqual(['"late autosave"']);
});

it('ignores a draft that is written after eraseAll', async () => {
  const storage = await openStorage();
  await storage.eraseAll();

  await storage.write(createKey('draft', 'note'), 'late autosave');

  expect(disk.entries.size).toBe(0);
});

it.each([
  ['overwrite', (storage, key) => storage.write(key, 'outdated')],
  ['remove', (storage, key) => storage.remove(key)],
])('does not %s a later session’s draft after close', async (_, changeDraft) => {
  const key = createKey('draft', 'note');
  const storage = await openStorage();
  storage.close();
  await (await openStorage()).write(key, 'newer');

  await changeDraft(storage, key);

  expect((await openStorage()).read(key)).toBe('newer');
});

it('erases an entry whose earlier removal failed', async () => {
  const keyValueStorage = createMemoryStorage(disk, new AbortController().signal);
  const storage = await MemberStorage.open(keyValueStorage, 'ada');
  await storage.write(createKey('draft', 'note'), 'private');
  jest.spyOn(keyValueStorage, 'multiRemove').mockRejectedValueOnce(new Error('database is locked'));
  await expect(storage.remove(createKey('draft', 'note'))).rejects.toThrow();

  await storage.eraseAll();

  expect(disk.entries.size).toBe(0);
});
