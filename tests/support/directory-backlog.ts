import { writeDocuments } from '@/dev/seed/write-documents';
import { DOWNLOAD_THRESHOLD } from '@/domain/directory/directory-sync';
import type { Member } from '@/domain/members/member';

import { adminFirestore } from './admin';
import { createUniqueId } from './unique-values';

/** Stores enough copies of `template` for a device to download its directory. */
export async function createDirectoryBacklog(template: Member, updatedAt = 1000): Promise<Member[]> {
  const members = Array.from({ length: DOWNLOAD_THRESHOLD + 1 }, (_, index) => ({
    ...template,
    id: createUniqueId(),
    name: `Member ${index}`,
    updatedAt,
  }));
  await writeDocuments(adminFirestore, 'members', members);
  return members;
}
