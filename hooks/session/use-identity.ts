import { useSession } from '@/context/session-context';
import type { Member } from '@/domain/members/member';
import type { Organisation } from '@/domain/organisations/organisation';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { createCurrentMemberQuery, createOrganisationQuery } from '@/lib/session/identity-queries';

interface IdentityResult {
  /** Null until the member and the organisation are on this device. */
  identity: { member: Member; organisation: Organisation } | null;
  status: 'loading' | 'unavailable';
  refresh(): Promise<unknown>;
}

export function useIdentity(): IdentityResult {
  const session = useSession();
  const member = useLiveDocument(createCurrentMemberQuery(session));
  const organisation = useLiveDocument(createOrganisationQuery(session));
  const hasFailed = [member, organisation].some(
    ({ status }) => status === 'unavailable' || status === 'denied',
  );

  return {
    identity:
      member.document && organisation.document
        ? { member: member.document, organisation: organisation.document }
        : null,
    status: hasFailed ? 'unavailable' : 'loading',
    refresh: () => Promise.all([member.refresh(), organisation.refresh()]),
  };
}
