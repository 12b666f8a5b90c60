import type * as z from 'zod/mini';

import { memberActivitySchema } from '@/domain/analytics/member-activity';
import { feedbackSchema } from '@/domain/feedback/feedback';
import { memberSchema } from '@/domain/members/member';
import { oneOnOneSchema } from '@/domain/one-on-ones/pair';
import { recognitionSchema } from '@/domain/recognition/recognition';
import { assignmentSchema } from '@/domain/reviews/assignment';
import { parseDocument } from '@/domain/validation/parse-document';

import { deriveAnalytics } from './derive-analytics';
import type { SeededCompany } from './seeded-company';
import { writeDocuments } from './write-documents';

/** Derives its documents from the seeded ones, so it runs after every feature's seed. */
export async function seedAnalytics({ firestore, orgId }: SeededCompany): Promise<void> {
  async function listSeeded<Document>(name: string, schema: z.ZodMiniType<Document>): Promise<Document[]> {
    const { docs } = await firestore.collection(name).where('orgId', '==', orgId).get();
    return docs.map((document) => parseDocument(document, schema));
  }

  const collections = deriveAnalytics(orgId, {
    members: await listSeeded('members', memberSchema),
    memberActivity: await listSeeded('memberActivity', memberActivitySchema),
    feedback: await listSeeded('feedback', feedbackSchema),
    recognition: await listSeeded('recognition', recognitionSchema),
    oneOnOnes: await listSeeded('oneOnOnes', oneOnOneSchema),
    assignments: await listSeeded('assignments', assignmentSchema),
  });
  for (const [name, documents] of Object.entries(collections))
    await writeDocuments(firestore, name, documents);
}
