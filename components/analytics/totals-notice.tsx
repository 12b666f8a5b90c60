import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

export function TotalsNotice({ isTeamOfOne = false }: { isTeamOfOne?: boolean }): ReactElement {
  const message = isTeamOfOne
    ? 'You have one direct report, so these totals are their own counts. Nothing here shows who gave feedback, or its tone.'
    : 'Feedback is counted only as totals, never by person, sender or tone.';

  return <Notice inline icon="lock" message={message} />;
}
