import { useSession } from '@/context/session-context';
import type { OrganisationSummary } from '@/domain/analytics/organisation-summary';
import { useLiveDocument, type LiveDocumentResult } from '@/hooks/live-queries/use-live-query';
import { createSummaryQuery } from '@/lib/analytics/analytics-queries';

/** For admins. The document is missing until the job that the first `getAnalytics` call starts has ended. */
export function useOrganisationSummary(): LiveDocumentResult<OrganisationSummary> {
  return useLiveDocument(createSummaryQuery(useSession()));
}
