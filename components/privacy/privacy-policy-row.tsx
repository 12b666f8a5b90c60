import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useOpenPrivacyPolicy } from '@/hooks/privacy/use-open-privacy-policy';

export function PrivacyPolicyRow(): ReactElement {
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <ListRow
      icon="policy"
      iconTone="neutral"
      title="Privacy policy"
      trailing={<Icon name="open-in-new" size={18} tone="secondary" />}
      chevron={false}
      onPress={() => void openPrivacyPolicy.run()}
    />
  );
}
