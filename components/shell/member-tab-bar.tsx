import type { ReactElement } from 'react';

import { TabBar, type TabBarItem } from '@/components/ui/tab-bar';
import { useFeedbackTasks } from '@/hooks/feedback/use-feedback-tasks';
import type { HomeTaskList } from '@/hooks/home/home-task';
import { useReviewTasks } from '@/hooks/reviews/use-review-tasks';

interface MemberTabBarProps {
  activeRouteName: string;
  onSelect: (routeName: string) => void;
}

/** An overflow task exceeds `maxCount`, so that four tasks and an overflow show as "4+". */
function getBadge({ tasks }: HomeTaskList): Pick<TabBarItem, 'count' | 'maxCount'> {
  const listedCount = tasks.filter(({ kind }) => kind !== 'overflow').length;
  return { count: listedCount > 0 ? tasks.length : 0, maxCount: listedCount };
}

export function MemberTabBar({ activeRouteName, onSelect }: MemberTabBarProps): ReactElement {
  const feedbackBadge = getBadge(useFeedbackTasks());
  const reviewBadge = getBadge(useReviewTasks());

  const items: TabBarItem[] = [
    { key: 'index', label: 'Home', icon: 'home' },
    { key: 'feedback', label: 'Feedback', icon: 'chat-bubble', ...feedbackBadge },
    { key: 'one-on-ones', label: '1:1s', icon: 'people' },
    { key: 'reviews', label: 'Reviews', icon: 'assignment', ...reviewBadge },
    { key: 'profile', label: 'Profile', icon: 'person' },
  ];
  return <TabBar items={items} activeKey={activeRouteName} onSelect={onSelect} />;
}
