import type { ReactElement } from 'react';

import { TabBar, type TabBarItem } from '@/components/ui/tab-bar';
import { useIncomingRequests } from '@/hooks/feedback-requests/use-incoming-requests';
import { useReviewTasks } from '@/hooks/reviews/use-review-tasks';

interface MemberTabBarProps {
  activeRouteName: string;
  onSelect: (routeName: string) => void;
}

export function MemberTabBar({ activeRouteName, onSelect }: MemberTabBarProps): ReactElement {
  const requestCount = useIncomingRequests().items.length;
  const reviewTaskCount = useReviewTasks().tasks.length;

  const items: TabBarItem[] = [
    { key: 'index', label: 'Home', icon: 'home' },
    { key: 'feedback', label: 'Feedback', icon: 'chat-bubble', count: requestCount },
    { key: 'one-on-ones', label: '1:1s', icon: 'people' },
    { key: 'reviews', label: 'Reviews', icon: 'assignment', count: reviewTaskCount },
    { key: 'profile', label: 'Profile', icon: 'person' },
  ];
  return <TabBar items={items} activeKey={activeRouteName} onSelect={onSelect} />;
}
