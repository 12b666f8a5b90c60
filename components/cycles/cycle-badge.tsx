import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { Cycle } from '@/domain/cycles/cycle';

const CYCLE_BADGES = {
  draft: { label: 'Draft', tone: 'info', icon: 'edit' },
  open: { label: 'Open', tone: 'success', icon: 'play-arrow' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock' },
} as const;

export function CycleBadge({ cycle }: { cycle: Cycle }): ReactElement {
  if (cycle.launchProgress) return <Badge label="Launching" tone="warning" icon="hourglass-top" />;
  return <Badge {...CYCLE_BADGES[cycle.status]} />;
}
