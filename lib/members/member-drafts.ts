import * as z from 'zod/mini';

import type { Invitation } from '@/domain/members/invitations';
import { textDraftSchema } from '@/lib/drafts/form-draft';
import type { StorageKey } from '@/lib/storage/member-storage';

export const INVITATION_DRAFT_KEY: StorageKey<Invitation> = {
  area: 'draft',
  name: 'invitation',
  schema: z.object({ email: z.string(), name: z.string() }),
};

export function getDepartmentDraftKey(memberId: string): StorageKey<{ text: string }> {
  return { area: 'draft', name: `department/${memberId}`, schema: textDraftSchema };
}

export function getNameDraftKey(memberId: string): StorageKey<{ text: string }> {
  return { area: 'draft', name: `member-name/${memberId}`, schema: textDraftSchema };
}
