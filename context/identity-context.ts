import { createContext, use } from 'react';

import type { Member } from '@/domain/members/member';
import type { Organisation } from '@/domain/organisations/organisation';

export const CurrentMemberContext = createContext<Member | null>(null);
export const OrganisationContext = createContext<Organisation | null>(null);

export function useCurrentMember(): Member {
  const member = use(CurrentMemberContext);
  if (!member) throw new Error('useCurrentMember requires a CurrentMemberContext provider');
  return member;
}

export function useOrganisation(): Organisation {
  const organisation = use(OrganisationContext);
  if (!organisation) throw new Error('useOrganisation requires an OrganisationContext provider');
  return organisation;
}
