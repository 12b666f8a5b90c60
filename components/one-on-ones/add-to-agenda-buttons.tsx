import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { Feedback } from '@/domain/feedback/feedback';
import { findFeedbackPair, wouldDiscloseFeedback } from '@/domain/one-on-ones/feedback-pair';
import { findCurrentPair, type Pair } from '@/domain/one-on-ones/pair';
import { useMember, useMembersById } from '@/hooks/directory/use-directory';

import { AddToAgendaSheet, type AgendaSource } from './add-to-agenda-sheet';

interface AddToAgendaLauncherProps {
  pair: Pair;
  source?: AgendaSource;
  renderControl: (openSheet: () => void) => ReactElement;
}

export function AddToAgendaLauncher({
  renderControl,
  ...sheetProps
}: AddToAgendaLauncherProps): ReactElement {
  const [sheetState, setSheetState] = useState<'open' | 'closing' | 'closed'>('closed');

  return (
    <>
      {renderControl(() => setSheetState('open'))}
      {sheetState !== 'closed' && (
        <AddToAgendaSheet
          {...sheetProps}
          visible={sheetState === 'open'}
          onClose={() => setSheetState('closing')}
          onClosed={() => setSheetState('closed')}
        />
      )}
    </>
  );
}

/** Renders nothing unless `person` is the member's manager or report. */
export function PersonOneOnOneRows({ person }: { person: DirectoryMember }): ReactElement | null {
  const pair = findCurrentPair(useMember(useSession().memberId), person);
  if (!pair) return null;

  return (
    <AddToAgendaLauncher
      pair={pair}
      renderControl={(openSheet) => (
        <ListGroup>
          <ListRow icon="playlist-add" title="Add to next 1:1" onPress={openSheet} />
          <ListRow
            icon="event"
            title="Your 1:1s together"
            onPress={() => router.navigate(`/one-on-ones/${pair.id}`)}
          />
        </ListGroup>
      )}
    />
  );
}

function AddToAgendaButton({ pair, source }: { pair: Pair; source: AgendaSource }): ReactElement {
  return (
    <AddToAgendaLauncher
      pair={pair}
      source={source}
      renderControl={(openSheet) => (
        <Button
          label="Add to next 1:1"
          icon="playlist-add"
          variant="ghost"
          compact
          onPress={openSheet}
          style={styles.button}
        />
      )}
    />
  );
}

/** Renders nothing unless `feedback` concerns one of the member's pairs. */
export function AddFeedbackToAgendaButton({ feedback }: { feedback: Feedback }): ReactElement | null {
  const { memberId } = useSession();
  const pair = findFeedbackPair(feedback, useMember(memberId), useMembersById());
  if (!pair) return null;

  const privacyWarning = wouldDiscloseFeedback(feedback, pair, memberId)
    ? 'This feedback is private to you'
    : undefined;
  return <AddToAgendaButton pair={pair} source={{ id: feedback.id, text: feedback.body, privacyWarning }} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.md, paddingHorizontal: 0 },
});
