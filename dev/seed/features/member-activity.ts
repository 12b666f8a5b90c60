import { INACTIVE_MEMBER_IDS } from '@/dev/seed/demo-members';
import { getPastDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';

const INACTIVITY_DAY_COUNT = 35;

export function seedFeature({ firestore, orgId, members }: SeededCompany): Promise<void> {
  const activity = members
    .filter(({ status }) => status === 'active')
    .map(({ id }) => ({
      id,
      orgId,
      lastActiveAt: getPastDate(INACTIVE_MEMBER_IDS.includes(id) ? INACTIVITY_DAY_COUNT : 0),
    }));
  return writeDocuments(firestore, 'memberActivity', activity);
}
