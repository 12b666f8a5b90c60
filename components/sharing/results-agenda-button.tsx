import type { ReactElement } from 'react';

import { AddToAgendaLauncher } from '@/components/one-on-ones/add-to-agenda-buttons';
import { Button } from '@/components/ui/button';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { findCurrentPair } from '@/domain/one-on-ones/pair';
import { useMember } from '@/hooks/directory/use-directory';

/** Renders nothing unless the member has 1:1s with `subject`. */
export function ResultsAgendaButton({
  cycle,
  subject,
}: {
  cycle: Cycle;
  subject: DirectoryMember;
}): ReactElement | null {
  const pair = findCurrentPair(useMember(useSession().memberId), subject);
  if (!pair) return null;

  return (
    <AddToAgendaLauncher
      pair={pair}
      source={{ id: `${cycle.id}_${subject.id}`, text: `Talk through the results of ${cycle.name}` }}
      renderControl={(openSheet) => (
        <Button label="Add to next 1:1" icon="playlist-add" variant="secondary" onPress={openSheet} />
      )}
    />
  );
}
