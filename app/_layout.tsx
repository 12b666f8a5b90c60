import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { RootNavigator } from '@/components/shell/root-navigator';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
