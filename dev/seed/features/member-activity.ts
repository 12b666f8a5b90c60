import { DORMANT_IDS } from '@/dev/seed/demo-members';
import { getPastDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';

const DORMANT_AGE_IN_DAYS = 35;

export function seedFeature({ firestore, orgId, members }: SeededCompany): Promise<void> {
  const activity = members
    .filter(({ status }) => status === 'active')
    .map(({ id }) => ({
      id,
      orgId,
      lastActiveAt: getPastDate(DORMANT_IDS.includes(id) ? DORMANT_AGE_IN_DAYS : 0),
    }));
  return writeDocuments(firestore, 'memberActivity', activity);
}
