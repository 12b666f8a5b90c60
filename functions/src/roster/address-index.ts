import type { Transaction } from 'firebase-admin/firestore';

import { queryOrganisation } from '../platform/documents';

/** Maps an organisation's addresses to member ids across the transactions of an import. */
export class AddressIndex {
  private idsByEmail = new Map<string, string>();
  /** Includes deleted members. */
  documentCount = 0;

  constructor(readonly orgId: string) {}

  /** Omits unknown addresses. The reads lock out a concurrent invitation until `transaction` ends. */
  async findMemberIds(transaction: Transaction, addresses: readonly string[]): Promise<string[]> {
    const members = queryOrganisation('members', this.orgId);
    // A member document is never removed and never gains an address, so an equal count proves the index current.
    if ((await transaction.get(members.count())).data().count !== this.documentCount) {
      const snapshot = await transaction.get(members.select('email'));
      this.idsByEmail = new Map(snapshot.docs.map((member) => [member.get('email'), member.id]));
      this.documentCount = snapshot.size;
    }
    return addresses.flatMap((email) => this.idsByEmail.get(email) ?? []);
  }

  /** Call this only after the member's creation has been committed. */
  addMember(email: string, memberId: string): void {
    this.idsByEmail.set(email, memberId);
    this.documentCount += 1;
  }
}
