import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { listMessageDrafts, type MessageDraft, type MessageDraftKind } from '@/lib/drafts/message-drafts';
import { getEditDraftName } from '@/lib/outbox/edit-draft';
import type { StorageKey } from '@/lib/storage/member-storage';

export type MessageFormParams = {
  recipientId?: string;
  /** The draft that the user chose. */
  draftName?: string;
  /** The refused outbox item to edit. */
  itemId?: string;
};

interface MessageDrafts<Values> {
  draftKey: StorageKey<Values>;
  otherDrafts: MessageDraft[];
}

/**
 * Chooses a form's draft when it mounts. A form for `recipientId` opens a draft only if that one is still
 * addressed to them, and a form without a recipient has one draft of its own.
 */
export function useMessageDrafts<Values>(
  kind: MessageDraftKind<Values>,
  { recipientId, draftName, itemId }: MessageFormParams,
): MessageDrafts<Values> {
  const { storage, createClientId } = useSession();

  const [messageDrafts] = useState((): MessageDrafts<Values> => {
    const { prefix, schema } = kind;
    if (itemId)
      return { draftKey: { area: 'draft', name: getEditDraftName(itemId), schema }, otherDrafts: [] };

    const drafts = listMessageDrafts(storage, kind);
    const defaultName = recipientId
      ? (drafts.find(({ recipientIds }) => recipientIds.includes(recipientId))?.name ??
        prefix + createClientId())
      : prefix;
    const name = draftName?.startsWith(prefix) ? draftName : defaultName;
    return {
      draftKey: { area: 'draft', name, schema },
      otherDrafts: drafts.filter((draft) => draft.name !== name),
    };
  });
  return messageDrafts;
}
