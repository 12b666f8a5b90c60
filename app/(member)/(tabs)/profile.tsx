import type { ReactElement } from 'react';

import { TabScreen } from '@/components/ui/tab-screen';

export default function TabRoute(): ReactElement {
  return <TabScreen title="Profile" />;
}
