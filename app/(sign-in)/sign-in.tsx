import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function SignInRoute(): ReactElement {
  return <Screen title="Sign in" showBack={false} />;
}
