import { groupEventsByMember } from '@/domain/analytics/member-events';
import { countEventsByPeriod } from '@/domain/analytics/organisation-events';
import { feedbackSchema } from '@/domain/feedback/feedback';
import { recognitionSchema } from '@/domain/recognition/recognition';
import { parseDocument } from '@/domain/validation/parse-document';

import type { SeededCompany } from './seeded-company';
import { writeDocuments } from './write-documents';

/** Records the seeded events as their triggers would, so it runs after every feature's seed. */
export async function seedMemberEvents({ firestore }: SeededCompany): Promise<void> {
  const [feedback, recognition] = await Promise.all([
    firestore.collection('feedback').get(),
    firestore.collection('recognition').get(),
  ]);
  const sources = {
    feedback: feedback.docs.map((document) => parseDocument(document, feedbackSchema)),
    recognition: recognition.docs.map((document) => parseDocument(document, recognitionSchema)),
  };
  await writeDocuments(firestore, 'memberEvents', groupEventsByMember(sources));
  await writeDocuments(firestore, 'organisationEvents', countEventsByPeriod(sources));
}
