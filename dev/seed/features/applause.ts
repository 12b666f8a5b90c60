import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import { getApplauseId } from '@/domain/recognition/recognition';

export function seedFeature({ firestore, orgId, recognition }: SeededCompany): Promise<void> {
  const applause = recognition.flatMap(({ id: recognitionId, applauderIds, createdAt }) =>
    applauderIds.map((memberId) => ({
      id: getApplauseId(recognitionId, memberId),
      orgId,
      recognitionId,
      memberId,
      createdAt,
    })),
  );
  return writeDocuments(firestore, 'applause', applause);
}
