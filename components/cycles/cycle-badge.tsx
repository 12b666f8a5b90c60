import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { isCycleOverdue, type Cycle } from '@/domain/cycles/cycle';
import { useToday } from '@/hooks/dates/use-now';

const CYCLE_BADGES = {
  draft: { label: 'Draft', tone: 'info', icon: 'edit' },
  open: { label: 'Open', tone: 'success', icon: 'play-arrow' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock' },
} as const;

export function CycleBadge({ cycle }: { cycle: Cycle }): ReactElement {
  const today = useToday();
  if (cycle.launchProgress) return <Badge label="Launching" tone="warning" icon="hourglass-top" />;
  if (cycle.scheduledById) return <Badge label="Scheduled" tone="info" icon="schedule-send" />;
  if (isCycleOverdue(cycle, today)) return <Badge label="Past due" tone="warning" icon="schedule" />;
  if (cycle.resultsStage === 'calibrating') return <Badge label="Calibrating" tone="brand" icon="tune" />;
  if (cycle.resultsStage === 'sharing') return <Badge label="Sharing" tone="brand" icon="send" />;
  return <Badge {...CYCLE_BADGES[cycle.status]} />;
}
