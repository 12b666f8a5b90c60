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
import { findFeedbackPair } from '@/domain/one-on-ones/feedback-pair';
import { findCurrentPair, type Pair } from '@/domain/one-on-ones/pair';
import { useMember, useMembersById } from '@/hooks/directory/use-directory';

import { AddToAgendaSheet } from './add-to-agenda-sheet';

interface AddToAgendaLauncherProps {
  pair: Pair;
  feedback?: Feedback;
  renderControl: (openSheet: () => void) => ReactElement;
}

function AddToAgendaLauncher({ renderControl, ...sheetProps }: AddToAgendaLauncherProps): ReactElement {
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

/** Renders nothing unless `feedback` concerns one of the member's pairs. */
export function AddFeedbackToAgendaButton({ feedback }: { feedback: Feedback }): ReactElement | null {
  const pair = findFeedbackPair(feedback, useMember(useSession().memberId), useMembersById());
  if (!pair) return null;

  return (
    <AddToAgendaLauncher
      pair={pair}
      feedback={feedback}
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

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.md, paddingHorizontal: 0 },
});
