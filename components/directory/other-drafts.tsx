import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { getDisplayName } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { getExcerpt } from '@/domain/text/get-excerpt';
import { useMembers } from '@/hooks/directory/use-directory';
import type { MessageDraft } from '@/lib/drafts/message-drafts';

import { MemberAvatar } from './member-avatar';

function DraftRow({ draft, onPress }: { draft: MessageDraft; onPress: () => void }): ReactElement {
  const recipients = useMembers(draft.recipientIds);
  const [firstRecipient] = recipients;

  return (
    <ListRow
      title={firstRecipient ? `To ${formatNameList(recipients.map(getDisplayName))}` : 'No recipient yet'}
      subtitle={getExcerpt(draft.text)}
      icon={firstRecipient ? undefined : 'edit'}
      leading={firstRecipient && <MemberAvatar member={firstRecipient} size={40} />}
      onPress={onPress}
    />
  );
}

/** Lists a form's other drafts. Selecting one sets the screen's `draftName` parameter. */
export function OtherDrafts({ drafts }: { drafts: readonly MessageDraft[] }): ReactElement | null {
  const [isListVisible, setIsListVisible] = useState(false);
  const [chosenName, setChosenName] = useState<string>();
  if (drafts.length === 0) return null;

  function chooseDraft({ name }: MessageDraft): void {
    setChosenName(name);
    setIsListVisible(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="drafts"
          iconTone="info"
          title={formatCount(drafts.length, 'other draft')}
          onPress={() => setIsListVisible(true)}
        />
      </ListGroup>
      <BottomSheet
        visible={isListVisible}
        title="Your drafts"
        onClose={() => setIsListVisible(false)}
        onClosed={() => chosenName && router.setParams({ draftName: chosenName })}
      >
        <ListGroup>
          {drafts.map((draft) => (
            <DraftRow key={draft.name} draft={draft} onPress={() => chooseDraft(draft)} />
          ))}
        </ListGroup>
        <Notice
          inline
          icon="lock"
          message="Drafts stay on this phone. To remove one, open it and clear its text."
        />
      </BottomSheet>
    </>
  );
}
