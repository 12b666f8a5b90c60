import { listDocuments } from './admin';

/** Returns each member's manager's address by the member's own address. */
export async function readReportingLines(orgId: string): Promise<Record<string, string | null>> {
  const members = await listDocuments('members', { orgId });
  const addressesById = new Map(members.map(({ id, email }) => [id, email]));
  return Object.fromEntries(
    members.map(({ email, managerId }) => [email, addressesById.get(managerId) ?? null]),
  );
}

export async function findMemberByAddress(orgId: string, email: string) {
  return (await listDocuments('members', { orgId, email }))[0];
}

export function listAuditEvents({ id, orgId }: { id: string; orgId: string }) {
  return listDocuments('auditEvents', { orgId, targetId: id });
}
