import type { DirectoryMember } from '@/domain/directory/directory-member';

export interface MemberSheetProps {
  member: DirectoryMember;
  visible: boolean;
  onClose: () => void;
}
