import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { useSession } from '@/context/session-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { getExcerpt } from '@/domain/text/get-excerpt';
import { useRemovalToast } from '@/hooks/one-on-ones/use-removal-toast';
import type { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';

interface AgendaItemMenuProps {
  visible: boolean;
  editor: AgendaEditor;
  rowKey: string;
  partner: DirectoryMember;
  onClose: () => void;
}

export function AgendaItemMenu({
  editor,
  rowKey,
  partner,
  ...sheetProps
}: AgendaItemMenuProps): ReactElement {
  const { memberId } = useSession();
  const showRemovalToast = useRemovalToast();
  const currentOwnerId = useStore(
    editor.store,
    ({ rows }) => rows.find((row) => row.rowKey === rowKey)?.ownerId,
  );
  const index = useStore(editor.store, ({ rows }) => rows.findIndex((row) => row.rowKey === rowKey));

  const text = useStore(editor.store, ({ rows }) => rows[index]?.text ?? '');
  const ownerOptions = [
    { ownerId: memberId, label: 'Make it my action', icon: 'flag' },
    { ownerId: partner.id, label: `Make it an action for ${getFirstName(partner)}`, icon: 'outlined-flag' },
    { ownerId: null, label: 'Make it a topic again', icon: 'chat-bubble-outline' },
  ] as const;

  const actions: SheetAction[] = [
    ...ownerOptions
      .filter(({ ownerId }) => ownerId !== currentOwnerId)
      .map(({ ownerId, ...action }) => ({ ...action, onPress: () => editor.updateRow(rowKey, { ownerId }) })),
    {
      label: 'Move to top',
      icon: 'vertical-align-top',
      disabled: index === 0,
      onPress: () => editor.moveRow(rowKey, -index),
    },
    {
      label: 'Delete item',
      icon: 'delete-outline',
      destructive: true,
      onPress: () => showRemovalToast(editor.removeRows([rowKey])),
    },
  ];

  return <ActionSheet {...sheetProps} title={getExcerpt(text)} actions={actions} />;
}
