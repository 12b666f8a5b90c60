import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useOrganisation } from '@/context/identity-context';
import { useAllMembers } from '@/hooks/directory/use-directory';

import { InviteSheet } from './invite-sheet';
import { MemberList } from './member-list';

function openImport(): void {
  router.navigate('/members/import');
}

function FirstInvitationPrompt({ onInvite }: { onInvite: () => void }): ReactElement {
  return (
    <>
      <EmptyState
        icon="group-add"
        title="Invite your first teammate"
        message="They’ll get an e-mail and can sign in straight away, with no password."
        action={{ label: 'Invite someone', icon: 'person-add', onPress: onInvite }}
      />
      <ListGroup>
        <ListRow
          icon="upload-file"
          iconTone="info"
          title="Import your whole team"
          subtitle="From a spreadsheet or a pasted list"
          onPress={openImport}
        />
      </ListGroup>
    </>
  );
}

export function MembersScreen(): ReactElement {
  const organisation = useOrganisation();
  const members = useAllMembers();
  const [isInviting, setIsInviting] = useState(false);
  const hasColleagues = members.length > 1;

  return (
    <>
      <Screen
        title="Members"
        subtitle={organisation.name}
        scrollable={!hasColleagues}
        actions={
          hasColleagues && (
            <IconButton icon="upload-file" label="Import members" filled onPress={openImport} />
          )
        }
        footer={
          hasColleagues && (
            <Button label="Invite someone" icon="person-add" onPress={() => setIsInviting(true)} />
          )
        }
      >
        {hasColleagues ? (
          <MemberList members={members} />
        ) : (
          <FirstInvitationPrompt onInvite={() => setIsInviting(true)} />
        )}
      </Screen>
      <InviteSheet visible={isInviting} onClose={() => setIsInviting(false)} />
    </>
  );
}
