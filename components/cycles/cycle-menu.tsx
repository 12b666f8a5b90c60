import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { Cycle } from '@/domain/cycles/cycle';

import { CloseCycleSheet } from './close-cycle-sheet';
import { DueDateSheet } from './due-date-sheet';
import { FormPreviewSheet } from './form-preview-sheet';

export function CycleMenu({ cycle }: { cycle: Cycle }): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'preview' | 'due-date' | 'close' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const actions: SheetAction[] = [
    { label: 'View questions', icon: 'quiz', onPress: () => setSheet('preview') },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => router.navigate(`/cycles/edit?sourceId=${cycle.id}`),
    },
  ];
  const openCycleActions: SheetAction[] = [
    { label: 'Change due date', icon: 'event', onPress: () => setSheet('due-date') },
    ...actions,
    { label: 'Close cycle', icon: 'lock', destructive: true, onPress: () => setSheet('close') },
  ];

  return (
    <>
      <IconButton icon="more-horiz" label="Cycle options" filled onPress={() => setSheet('menu')} />
      <ActionSheet
        visible={sheet === 'menu'}
        title="Cycle options"
        actions={cycle.status === 'open' ? openCycleActions : actions}
        onClose={closeSheet}
      />
      <FormPreviewSheet visible={sheet === 'preview'} cycle={cycle} onClose={closeSheet} />
      <CloseCycleSheet visible={sheet === 'close'} cycle={cycle} onClose={closeSheet} />
      <DueDateSheet visible={sheet === 'due-date'} cycle={cycle} onClose={closeSheet} />
    </>
  );
}
