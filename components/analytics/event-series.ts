import type { IconName } from '@/components/ui/icon';
import type { Direction, EventKind } from '@/domain/analytics/analytics';

interface EventSeries {
  label: string;
  icon: IconName;
  /** Has a contrast of 3:1 with the card in both themes. */
  color: string;
  highlightColor: string;
}

export const DIRECTIONS: readonly Direction[] = ['received', 'given'];
export const DIRECTION_LABELS: Record<Direction, string> = { received: 'Received', given: 'Given' };

export const EVENT_SERIES: Record<EventKind, EventSeries> = {
  feedback: { label: 'Feedback', icon: 'chat-bubble', color: '#1580BD', highlightColor: '#45BDF0' },
  recognition: { label: 'Recognition', icon: 'emoji-events', color: '#E25B21', highlightColor: '#FFA062' },
};
