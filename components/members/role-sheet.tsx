import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { CheckboxIndicator } from '@/components/ui/checkbox';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentMember } from '@/context/identity-context';
import { ROLE_LABELS, roleSchema, type Role } from '@/domain/members/member';
import { useMemberEditChoice } from '@/hooks/members/use-member-choice';

import type { MemberSheetProps } from './member-sheet-props';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  employee: 'Gives feedback and recognition, and takes part in reviews.',
  manager: 'Also has direct reports and sees their team’s analytics.',
  admin: 'Also manages members, review cycles and settings, and reads submitted reviews.',
};

export function RoleSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const {
    choice: chosenRole,
    setChoice: setChosenRole,
    save,
  } = useMemberEditChoice<Role>(member, sheetProps.onClose);
  const selectedRole = chosenRole ?? member.role;
  const isSelfDemotion = useCurrentMember().id === member.id && selectedRole !== 'admin';

  return (
    <BottomSheet
      {...sheetProps}
      title="Choose a role"
      onClosed={() => setChosenRole(null)}
      footer={<Button label="Save" onPress={() => save({ role: selectedRole })} />}
    >
      <ListGroup>
        {roleSchema.options.map((role) => (
          <Touchable
            key={role}
            role="radio"
            aria-checked={role === selectedRole}
            onPress={() => setChosenRole(role)}
          >
            <ListRow
              title={ROLE_LABELS[role]}
              subtitle={ROLE_DESCRIPTIONS[role]}
              leading={<CheckboxIndicator checked={role === selectedRole} />}
            />
          </Touchable>
        ))}
      </ListGroup>
      {isSelfDemotion && (
        <Notice
          tone="warning"
          message="You’ll lose admin access at once. Only another admin can give it back."
        />
      )}
    </BottomSheet>
  );
}
