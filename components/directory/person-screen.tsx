import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecognitionFeed } from '@/components/recognition/recognition-feed';
import { ReportOverview } from '@/components/timeline/report-overview';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useCurrentMember } from '@/context/identity-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { useOptionalMember } from '@/hooks/directory/use-directory';

import { PersonHeader } from './person-header';
import { PersonNotFoundScreen } from './person-not-found-screen';

export function PersonScreen(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const person = useOptionalMember(memberId);
  const member = useCurrentMember();

  if (!person || person.status === 'deleted') return <PersonNotFoundScreen name={person?.name} />;

  return (
    <Screen
      scrollable={false}
      actions={
        member.role === 'admin' && (
          <IconButton
            icon="manage-accounts"
            label="Manage member"
            filled
            onPress={() => router.navigate({ pathname: '/members/[memberId]', params: { memberId } })}
          />
        )
      }
    >
      {person.managerId === member.id ? (
        <ReportOverview report={person} />
      ) : (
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
      )}
    </Screen>
  );
}
