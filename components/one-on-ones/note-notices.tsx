import { useState, type ReactElement } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { navigateBack } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getReasonMessage, type ReasonCode } from '@/domain/errors/reason-messages';
import { hasServerVersion, type NoteDraft } from '@/domain/one-on-ones/note-draft';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { STORAGE_FAILURE_MESSAGE, useAction } from '@/hooks/actions/use-action';
import { useIsOnline } from '@/hooks/session/use-session-state';
import type { AgendaEditor } from '@/stores/one-on-ones/agenda-editor';
import { discardNoteDraft, requestPairSync } from '@/stores/one-on-ones/note-edits';

interface NoteNoticesProps {
  editor: AgendaEditor;
  pair: PairOverview;
  draft: NoteDraft;
}

function RefusalNotice({ pair, draft, refusal }: NoteNoticesProps & { refusal: ReasonCode }): ReactElement {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const options = { failureMessage: STORAGE_FAILURE_MESSAGE };
  const retry = useAction(() => requestPairSync(session, pair.id), options);
  const share = useAction(() =>
    Share.share({ message: draft.content.agenda.map(({ text }) => text).join('\n') }),
  );
  const discard = useAction(async () => {
    setIsConfirming(false);
    if (!hasServerVersion(draft)) navigateBack();
    await discardNoteDraft(session, draft.noteId);
  }, options);

  return (
    <View style={styles.refusal}>
      <Notice
        tone="error"
        icon="error-outline"
        title="Your changes are only on this phone"
        message={getReasonMessage(refusal)}
      />
      <View style={styles.actions}>
        {pair.isCurrent && (
          <Button label="Try again" variant="secondary" compact onPress={() => retry.run()} />
        )}
        {!pair.isCurrent && draft.content.agenda.length > 0 && (
          <Button
            label="Copy or share"
            icon="content-copy"
            variant="secondary"
            compact
            onPress={() => share.run()}
          />
        )}
        <Button label="Discard changes" variant="ghost" compact onPress={() => setIsConfirming(true)} />
      </View>
      <ConfirmSheet
        visible={isConfirming}
        title="Discard your changes?"
        message="The agenda goes back to the version you both last shared."
        confirmLabel="Discard"
        cancelLabel="Keep them"
        destructive
        onConfirm={() => discard.run()}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** Explains whatever limits the note: a refusal, an ended pair, a deletion, a skip or a missing copy. */
export function NoteNotices(props: NoteNoticesProps): ReactElement | null {
  const { editor, pair, draft } = props;
  const isOnline = useIsOnline();

  if (draft.refusal) return <RefusalNotice {...props} refusal={draft.refusal} />;
  if (!pair.isCurrent) return <Notice icon="inventory-2" message={getReasonMessage('pair_ended')} />;
  if (draft.content.isDeleted) {
    return (
      <Notice
        tone="warning"
        icon="event-busy"
        message="This 1:1 was deleted. Your private note stays here."
        action={{
          label: 'Restore this 1:1',
          onPress: () => editor.save({ isDeleted: false, isSkipped: false }),
        }}
      />
    );
  }
  if (draft.content.isSkipped) {
    return (
      <Notice
        tone="warning"
        icon="event-busy"
        message="This 1:1 is skipped. Its open items move to your next one."
        action={{ label: 'Restore this 1:1', onPress: () => editor.save({ isSkipped: false }) }}
      />
    );
  }
  if (!hasServerVersion(draft) && !isOnline) {
    return (
      <Notice
        icon="sync"
        message="Keep writing. Anything else on this 1:1 appears when you’re back online."
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  refusal: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
