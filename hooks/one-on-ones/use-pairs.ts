import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/session-context';
import type { NoteDraft } from '@/domain/one-on-ones/note-draft';
import { parsePair, type Pair } from '@/domain/one-on-ones/pair';
import {
  createPairOverview,
  listPairOverviews,
  type PairOverview,
  type PairSources,
} from '@/domain/one-on-ones/pair-overview';
import { useAreMembersLoaded, useMember, useMembersById } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';
import { listNoteDrafts } from '@/lib/one-on-ones/note-drafts';
import { createOneOnOnesQuery } from '@/lib/one-on-ones/one-on-one-queries';

interface PairsStatus {
  status: LiveQueryStatus;
  refresh(): Promise<void>;
}

export function useNoteDrafts(): NoteDraft[] {
  const { storage } = useSession();
  const selectDrafts = useShallow(listNoteDrafts);
  return useSyncExternalStore(storage.subscribe, () => selectDrafts(storage));
}

function usePairSources(): PairSources & PairsStatus {
  const session = useSession();
  const managerPairs = useLiveQuery(createOneOnOnesQuery(session, 'managerId'));
  const reportPairs = useLiveQuery(createOneOnOnesQuery(session, 'reportId'));
  const oneOnOnes = [...managerPairs.items, ...reportPairs.items];
  const drafts = useNoteDrafts();
  const pairs = [...oneOnOnes, ...drafts.map(({ noteId }) => parsePair(noteId))];
  const arePartnersLoaded = useAreMembersLoaded(
    pairs.flatMap(({ managerId, reportId }) => [managerId, reportId]),
  );
  const queryStatus = managerPairs.status === 'ready' ? reportPairs.status : managerPairs.status;

  return {
    membersById: useMembersById(),
    oneOnOnes,
    drafts,
    status: arePartnersLoaded ? queryStatus : 'loading',
    async refresh() {
      await Promise.all([managerPairs.refresh(), reportPairs.refresh()]);
    },
  };
}

/** Reads one document per pair that has had a meeting, whatever the number of notes. */
export function usePairs(): PairsStatus & { pairs: PairOverview[] } {
  const member = useMember(useSession().memberId);
  const sources = usePairSources();
  return { pairs: listPairOverviews(member, sources), status: sources.status, refresh: sources.refresh };
}

export function usePairOverview(pair: Pair): PairOverview {
  return createPairOverview(pair, usePairSources());
}
