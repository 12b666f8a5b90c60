import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openPerson } from '@/components/directory/member-avatar';
import { MemberRow } from '@/components/directory/member-row';
import { DeleteOrganisationRow } from '@/components/privacy/delete-organisation-row';
import { PrivacyPolicyRow } from '@/components/privacy/privacy-policy-row';
import { RequestDeletionRow } from '@/components/privacy/request-deletion-row';
import { openTimeline } from '@/components/timeline/timeline-screen';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { TabScreen } from '@/components/ui/tab-screen';
import { useCurrentMember, useOrganisation } from '@/context/identity-context';
import { ROLE_LABELS } from '@/domain/members/member';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import { useCanDeleteOrganisation } from '@/hooks/privacy/use-delete-organisation';

import { ProfileCard } from './profile-card';
import { SignOutRow } from './sign-out-row';

export function ProfileScreen(): ReactElement {
  const member = useCurrentMember();
  const organisation = useOrganisation();
  const manager = useOptionalMember(member.managerId);
  const canDeleteOrganisation = useCanDeleteOrganisation();

  return (
    <TabScreen title="Profile" subtitle={`${ROLE_LABELS[member.role]} at ${organisation.name}`}>
      <ProfileCard />
      <ListGroup>
        {manager && (
          <MemberRow member={manager} subtitle="Your manager" onPress={() => openPerson(manager.id)} />
        )}
        <ListRow
          icon="timeline"
          iconTone="info"
          title="Your timeline"
          subtitle="Your year, month by month"
          onPress={() => openTimeline(member.id)}
        />
        <ListRow
          icon="emoji-events"
          title="Your recognition"
          subtitle="On your page, for all to see"
          onPress={() => openPerson(member.id)}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="notifications-none"
          iconTone="info"
          title="Notification settings"
          onPress={() => router.navigate('/notification-settings')}
        />
        <ListRow
          icon="lock"
          iconTone="success"
          title="Privacy and your data"
          onPress={() => router.navigate('/privacy')}
        />
        <PrivacyPolicyRow />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <RequestDeletionRow />
        {canDeleteOrganisation && <DeleteOrganisationRow />}
      </ListGroup>
    </TabScreen>
  );
}
