import path from 'node:path';

import { readPortraitBase64 } from '@/dev/seed/demo-portraits';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';

export function seedFeature({ firestore, orgId, members }: SeededCompany): Promise<void> {
  const photos = members.flatMap(({ id: memberId, photoPath, createdAt }) =>
    photoPath === null
      ? []
      : {
          id: path.basename(photoPath),
          orgId,
          memberId,
          jpegBase64: readPortraitBase64(memberId),
          createdAt,
        },
  );
  return writeDocuments(firestore, 'photos', photos);
}
