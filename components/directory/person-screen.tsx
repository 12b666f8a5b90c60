import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecognitionFeed } from '@/components/recognition/recognition-feed';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useCurrentMember } from '@/context/identity-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { useOptionalMember } from '@/hooks/directory/use-directory';

import { PersonHeader } from './person-header';

export function PersonScreen(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const person = useOptionalMember(memberId);
  const { role } = useCurrentMember();

  if (!person || person.status === 'deleted') {
    return (
      <Screen>
        <EmptyState
          icon="person-off"
          tone="neutral"
          title={person?.name ?? 'We couldn’t find that person'}
          message="They’re not part of your organisation now."
        />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      actions={
        role === 'admin' && (
          <IconButton
            icon="manage-accounts"
            label="Manage member"
            filled
            onPress={() => router.navigate({ pathname: '/members/[memberId]', params: { memberId } })}
          />
        )
      }
    >
      <RecognitionFeed
        recipientId={person.id}
        header={<PersonHeader person={person} />}
        empty={
          <EmptyState
            icon="emoji-events"
            title="No recognition yet"
            message={`Recognition for ${getFirstName(person)} will appear here.`}
          />
        }
      />
    </Screen>
  );
}
