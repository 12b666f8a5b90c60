import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { IconButton } from '@/components/ui/icon-button';
import type { Cycle } from '@/domain/cycles/cycle';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';

import { CloseCycleSheet } from './close-cycle-sheet';
import { FormPreviewSheet } from './form-preview-sheet';

export function CycleMenu({ cycle }: { cycle: Cycle }): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'preview' | 'due-date' | 'close' | null>(null);
  const [dueDate, setDueDate] = useState(cycle.dueDate);
  const closeSheet = (): void => setSheet(null);
  const amend = useAmendCycle(cycle.id, closeSheet);

  function openDueDateSheet(): void {
    setDueDate(cycle.dueDate);
    setSheet('due-date');
  }

  const actions: SheetAction[] = [
    { label: 'View questions', icon: 'quiz', onPress: () => setSheet('preview') },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => router.navigate(`/cycles/edit?sourceId=${cycle.id}`),
    },
  ];
  const openCycleActions: SheetAction[] = [
    { label: 'Change due date', icon: 'event', onPress: openDueDateSheet },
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
      <FormPreviewSheet visible={sheet === 'preview'} questions={cycle.questions} onClose={closeSheet} />
      <CloseCycleSheet visible={sheet === 'close'} cycle={cycle} onClose={closeSheet} />
      <BottomSheet
        visible={sheet === 'due-date'}
        title="Change due date"
        onClose={closeSheet}
        footer={
          <Button
            label="Save"
            disabled={dueDate === cycle.dueDate}
            onPress={() => amend.run({ type: 'change_due_date', dueDate })}
          />
        }
      >
        <DateField
          label="Due date"
          hint="Reviews stay editable after it, until you close the cycle."
          value={dueDate}
          minDate={cycle.startDate}
          onChange={setDueDate}
        />
      </BottomSheet>
    </>
  );
}
