import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { MemberStrip } from '@/components/directory/member-strip';
import { ExpandableList } from '@/components/ui/expandable-list';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { useReports } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useReleaseState } from '@/hooks/results/use-subject-results';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { createTeamPendingReleasesQuery } from '@/lib/results/result-queries';

import { ReleaseBadge } from './release-status';

function openResults(cycle: Cycle, { id }: DirectoryMember): void {
  router.navigate(`/reviews/results/${cycle.id}/${id}`);
}

function ReportRow({ cycle, report }: { cycle: Cycle; report: DirectoryMember }): ReactElement {
  const releaseState = useReleaseState(cycle, report.id);
  const isAbsent = releaseState.status === 'ready' && !releaseState.isPending && !releaseState.release;

  return (
    <MemberRow
      member={report}
      subtitle={isAbsent ? 'Not in this cycle' : ''}
      onPress={() => openResults(cycle, report)}
    >
      <ReleaseBadge {...releaseState} />
    </MemberRow>
  );
}

function describeNextStep({ resultsStage }: Cycle, pendingCount: number): string {
  if (resultsStage === 'preparing') return 'They’re being prepared.';
  if (resultsStage === 'calibrating') return 'Admins are calibrating. You can share once they finish.';
  return `${pendingCount} to share. Open a person to write their summary.`;
}

/** A list while the manager has results to share, and otherwise a row of faces above their own results. */
export function TeamResults({ cycle }: { cycle: Cycle }): ReactElement | null {
  const session = useSession();
  const isOnline = useIsOnline();
  const reports = useReports(session.memberId);
  const isSharedByManager = reports.length > 0 && cycle.settings.release === 'by_manager';
  const pendingReleases = useLiveQuery(
    isSharedByManager ? createTeamPendingReleasesQuery(session, cycle.id) : null,
  );
  const isPending = ({ id }: DirectoryMember): boolean =>
    pendingReleases.items.some(({ subjectId }) => subjectId === id);
  const pendingReports = reports.filter(isPending);
  if (reports.length === 0) return null;
  // The row of faces would otherwise show first, and turn into the list under the manager's finger.
  if (pendingReleases.status === 'loading' && isOnline) return <ListSkeleton count={2} />;

  const hasPending = pendingReports.length > 0;
  return (
    <>
      <SectionHeader
        compact
        title="Your team’s results"
        subtitle={hasPending ? describeNextStep(cycle, pendingReports.length) : undefined}
      />
      {hasPending ? (
        <ExpandableList
          items={[...pendingReports, ...reports.filter((report) => !isPending(report))]}
          renderItem={(report) => <ReportRow key={report.id} cycle={cycle} report={report} />}
        />
      ) : (
        <MemberStrip members={reports} onSelect={(report) => openResults(cycle, report)} />
      )}
      <SectionHeader compact title="About you" />
    </>
  );
}
