const REFERENCE_LENGTH = 6;

/** Distinguishes deletions in the audit log. A member id is random, so the reference holds nothing personal. */
export function getDeletionReference(memberId: string): string {
  return memberId.replace(/[-_]/g, '').slice(0, REFERENCE_LENGTH).toUpperCase();
}
