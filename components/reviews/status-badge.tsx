import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { DISPLAY_STATUS_LABELS, type DisplayStatus } from '@/domain/reviews/assignment-status';

const STATUS_STYLES: Record<DisplayStatus, { tone: Tone; icon?: IconName }> = {
  not_started: { tone: 'neutral' },
  draft: { tone: 'info', icon: 'edit' },
  submitted: { tone: 'success', icon: 'check' },
  overdue: { tone: 'error', icon: 'schedule' },
  locked: { tone: 'neutral', icon: 'lock' },
};

export function StatusBadge({ status }: { status: DisplayStatus }): ReactElement {
  return <Badge label={DISPLAY_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
