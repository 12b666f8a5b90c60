import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { useDownloadData } from '@/hooks/privacy/use-download-data';
import { useTheme } from '@/hooks/use-theme';

export function DownloadDataRow(): ReactElement {
  const { colors } = useTheme();
  const download = useDownloadData();

  return (
    <ListRow
      icon="file-download"
      title="Download my data"
      subtitle={download.isPending ? 'Preparing your file…' : 'A copy to keep, as a JSON file'}
      chevron={!download.isPending}
      trailing={download.isPending && <ActivityIndicator aria-hidden color={colors.brand} />}
      onPress={() => download.run()}
    />
  );
}
