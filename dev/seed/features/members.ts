import { FieldValue } from 'firebase-admin/firestore';

import { INVITED_IDS } from '@/dev/seed/demo-members';
import type { SeededCompany } from '@/dev/seed/seeded-company';

/** Leaves the last invitation unsent, so that Members shows that state. */
export async function seedFeature({ firestore }: SeededCompany): Promise<void> {
  await firestore
    .doc(`members/${INVITED_IDS.at(-1)}`)
    .update({ invitationSentAt: null, updatedAt: FieldValue.serverTimestamp() });
}
