import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { CountBadge } from '@/components/ui/count-badge';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Tone } from '@/constants/theme';

interface WaitingCount {
  count: number;
  /** States the count in words, such as "2 invitations not sent". */
  label: string;
}

interface AdminRowProps {
  title: string;
  /** Shown while nothing is waiting. */
  description: string;
  icon: IconName;
  tone?: Tone;
  href: Href;
  waiting?: readonly WaitingCount[];
  /** A larger total shows as this number and a plus sign. */
  maxCount?: number;
}

export function AdminRow({
  title,
  description,
  icon,
  tone = 'neutral',
  href,
  waiting = [],
  maxCount,
}: AdminRowProps): ReactElement {
  // The badge would drop under the subtitle, which already states the count.
  const isLargeText = useIsLargeText();
  const totalCount = waiting.reduce((sum, { count }) => sum + count, 0);
  const labels = waiting.filter(({ count }) => count > 0).map(({ label }) => label);
  const subtitle = labels.join(' · ') || description;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}. ${subtitle}`}
      icon={icon}
      iconTone={tone}
      trailing={totalCount > 0 && !isLargeText && <CountBadge count={totalCount} maxCount={maxCount} />}
      onPress={() => router.navigate(href)}
    />
  );
}
