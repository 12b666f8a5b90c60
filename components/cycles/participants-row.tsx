import type { ReactElement } from 'react';

import { MemberAvatarStack } from '@/components/directory/member-avatar';
import { ListRow } from '@/components/ui/list-row';
import { isAvailableMember } from '@/domain/members/member';
import { formatCount } from '@/domain/text/format-count';
import { useMembers } from '@/hooks/directory/use-directory';

const AVATAR_COUNT = 3;

interface ParticipantsRowProps {
  participantIds: readonly string[];
  onPress: () => void;
}

export function ParticipantsRow({ participantIds, onPress }: ParticipantsRowProps): ReactElement {
  const participants = useMembers(participantIds).filter(isAvailableMember);
  if (participants.length === 0)
    return <ListRow icon="group-add" title="Choose participants" onPress={onPress} />;

  return (
    <ListRow
      title={formatCount(participants.length, 'participant')}
      leading={<MemberAvatarStack members={participants.slice(0, AVATAR_COUNT)} size={32} />}
      onPress={onPress}
    />
  );
}
