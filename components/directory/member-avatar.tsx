import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar, type AvatarProps } from '@/components/ui/avatar';
import { AvatarStack } from '@/components/ui/avatar-stack';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { usePhotoUris } from '@/hooks/profile/use-photo-uris';

interface MemberAvatarProps {
  member: Pick<DirectoryMember, 'id' | 'name' | 'photoPath' | 'status'>;
  size?: number;
}

function toAvatarProps(member: MemberAvatarProps['member'], uri: string | undefined): AvatarProps {
  return {
    name: member.name,
    colorSeed: member.id,
    uri,
    anonymous: member.status === 'deleted',
    muted: member.status === 'deactivated',
  };
}

export function openPerson(memberId: string): void {
  router.navigate({ pathname: '/people/[memberId]', params: { memberId } });
}

export function MemberAvatar({ member, size }: MemberAvatarProps): ReactElement {
  const [uri] = usePhotoUris([member.photoPath]);
  return <Avatar {...toAvatarProps(member, uri)} size={size} />;
}

/** Opens the person's page. Inside a pressable row, use `MemberAvatar` instead. */
export function MemberAvatarLink({ member, size = MIN_TOUCH_SIZE }: MemberAvatarProps): ReactElement {
  return (
    <Touchable
      aria-label={`View ${member.name}`}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      onPress={() => openPerson(member.id)}
    >
      <MemberAvatar member={member} size={size} />
    </Touchable>
  );
}

interface MemberAvatarStackProps {
  members: readonly MemberAvatarProps['member'][];
  size?: number;
  maxVisibleCount?: number;
}

export function MemberAvatarStack({ members, ...stackProps }: MemberAvatarStackProps): ReactElement {
  const uris = usePhotoUris(members.map((member) => member.photoPath));
  return (
    <AvatarStack
      avatars={members.map((member, index) => toAvatarProps(member, uris[index]))}
      {...stackProps}
    />
  );
}
