import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { AnalyticsScope, CycleCompletion, EventKind } from '@/domain/analytics/analytics';
import { WINDOW_DAY_COUNT } from '@/domain/analytics/analytics-window';
import type { Finding, ShareMeasure } from '@/domain/analytics/findings';
import { COVERAGE_BAND_WIDTH } from '@/domain/analytics/meeting-coverage';
import { describeDueDate } from '@/domain/reviews/assignment-status';
import { formatCount } from '@/domain/text/format-count';
import { useToday } from '@/hooks/dates/use-now';

import { EVENT_SERIES } from './event-series';

interface ShareCopy {
  icon: IconName;
  /** Follows a percentage. */
  predicate: string;
  advice: string;
  href?: Href;
}

const SHARE_COPY: Record<ShareMeasure, ShareCopy> = {
  meetings: {
    icon: 'event',
    predicate: 'had a 1:1 scheduled',
    advice: 'As of the last monthly count. Ask their managers to plan one.',
  },
  activity: { icon: 'person-off', predicate: 'opened Peerlight lately', advice: 'Ask what’s in their way.' },
  recognition: {
    icon: 'emoji-events',
    predicate: 'had recent recognition',
    advice: 'Thank someone there.',
    href: '/recognition/give',
  },
};

const GIVE_HREFS: Record<EventKind, Href> = { feedback: '/feedback/give', recognition: '/recognition/give' };

function DueCycleRow({ cycle, scope }: { cycle: CycleCompletion; scope: AnalyticsScope }): ReactElement {
  const today = useToday();
  const { id, name, dueDate, totalCount, submittedCount } = cycle;

  return (
    <ListRow
      icon="assignment-late"
      iconTone={dueDate < today ? 'error' : 'warning'}
      title={`${formatCount(totalCount - submittedCount, 'review')} still to come`}
      subtitle={`${name} · ${describeDueDate(dueDate, today)}\nSee who to remind.`}
      onPress={() => router.navigate(scope === 'team' ? `/reviews/team/${id}` : `/cycles/${id}`)}
    />
  );
}

function describeShare(measure: ShareMeasure, percentage: number): string {
  if (measure === 'meetings') return `Under ${percentage + COVERAGE_BAND_WIDTH}%`;
  return percentage === 0 ? 'No one' : `Only ${percentage}%`;
}

function LowShareRow({
  id,
  percentage,
  department,
  otherCount,
}: Extract<Finding, { kind: 'low_share' }>): ReactElement {
  const { icon, predicate, advice, href } = SHARE_COPY[id];
  const share = describeShare(id, percentage);
  const others = otherCount > 0 ? ` Also low in ${formatCount(otherCount, 'other department')}.` : '';

  return (
    <ListRow
      icon={icon}
      iconTone="warning"
      title={department === null ? `${share} ${predicate}` : `${share} in ${department} ${predicate}`}
      subtitle={advice + others}
      onPress={href && (() => router.navigate(href))}
    />
  );
}

export function FindingRow({ finding, scope }: { finding: Finding; scope: AnalyticsScope }): ReactElement {
  switch (finding.kind) {
    case 'reviews_due':
      return <DueCycleRow cycle={finding.cycle} scope={scope} />;
    case 'low_share':
      return <LowShareRow {...finding} />;
    case 'decline':
      return (
        <ListRow
          icon="trending-down"
          iconTone="warning"
          title={`${EVENT_SERIES[finding.id].label} is down ${finding.percentage}%`}
          subtitle={`Compared with the ${WINDOW_DAY_COUNT} days before. Give some to get it going.`}
          onPress={() => router.navigate(GIVE_HREFS[finding.id])}
        />
      );
  }
}
