import * as z from 'zod/mini';

import type { StorageKey } from '@/lib/storage/member-storage';

const summaryDraftSchema = z.object({ summary: z.string() });
const commentDraftSchema = z.object({ comment: z.string() });

export function getSummaryDraftKey(cycleId: string, subjectId: string): StorageKey<{ summary: string }> {
  return { area: 'draft', name: `summary/${cycleId}/${subjectId}`, schema: summaryDraftSchema };
}

export function getCommentDraftKey(cycleId: string): StorageKey<{ comment: string }> {
  return { area: 'draft', name: `acknowledgement/${cycleId}`, schema: commentDraftSchema };
}
