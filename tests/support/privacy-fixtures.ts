import type { AuditEvent } from '@/domain/audit/audit-event';
import type { Member } from '@/domain/members/member';
import type { DeletionRequest } from '@/domain/privacy/deletion-request';

import { updateMemberFixture } from './member-fixture';
import { storeFixture } from './store-fixture';
import { createUniqueId } from './unique-values';

type Person = Pick<Member, 'id' | 'orgId'>;

export const JPEG_BASE64 = Buffer.from('current-jpeg').toString('base64');

export function createDeletionRequestFixture({ id, orgId }: Person) {
  return storeFixture<DeletionRequest>('deletionRequests', {
    id,
    orgId,
    memberId: id,
    status: 'pending',
    requestedAt: Date.now(),
    completedAt: null,
  });
}

export function createAuditEventFixture(actor: Person, overrides: Partial<AuditEvent> = {}) {
  return storeFixture<AuditEvent>('auditEvents', {
    id: createUniqueId(),
    orgId: actor.orgId,
    actorId: actor.id,
    action: 'member_data_exported',
    targetId: actor.id,
    value: null,
    createdAt: Date.now(),
    ...overrides,
  });
}

/** Stores a photo, makes it the member's current one and returns its `photoPath`. */
export async function createPhotoFixture({ id: memberId, orgId }: Person): Promise<string> {
  const id = `${memberId}_${createUniqueId()}`;
  await storeFixture('photos', { id, orgId, memberId, jpegBase64: JPEG_BASE64, createdAt: Date.now() });
  await updateMemberFixture({ id: memberId }, { photoPath: `photos/${id}` });
  return `photos/${id}`;
}
