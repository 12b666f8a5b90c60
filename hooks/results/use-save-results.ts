import { useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { getExportFileName } from '@/domain/cycles/format-cycle-csv';
import { createUnknownMember } from '@/domain/directory/directory-member';
import { formatResultsHtml } from '@/domain/results/format-results-html';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useMembersById } from '@/hooks/directory/use-directory';

import type { SubjectResultsState } from './use-subject-results';

/** Opens the share sheet with a PDF of the member's own results. */
export function useSaveResults(cycle: Cycle, { report, release }: SubjectResultsState): Action<void> {
  const session = useSession();
  const { timeZone } = useOrganisation();
  const membersById = useMembersById();
  const getName = (id: string): string => (membersById.get(id) ?? createUnknownMember(id)).name;

  return useAction(
    () =>
      session.sharePdf({
        fileName: getExportFileName(cycle.name, 'results', 'pdf'),
        html: formatResultsHtml({ cycle, subjectId: session.memberId, report, release, timeZone, getName }),
      }),
    { failureMessage: 'We couldn’t create the PDF. Please try again.' },
  );
}
