import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';

// Above this font scale the label would displace the header's title.
const MAX_LABELLED_FONT_SCALE = 1.2;

export function ContextButton({ onPress }: { onPress: () => void }): ReactElement {
  const buttonProps = { label: 'Context', icon: 'auto-stories', onPress } as const;

  return useWindowDimensions().fontScale > MAX_LABELLED_FONT_SCALE ? (
    <IconButton {...buttonProps} filled />
  ) : (
    <Button {...buttonProps} variant="secondary" compact />
  );
}
