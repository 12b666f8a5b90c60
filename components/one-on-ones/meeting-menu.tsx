import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/components/ui/screen';
import { useToast } from '@/context/toast-context';
import { getOpenItems } from '@/domain/one-on-ones/note';
import type { NoteDraft } from '@/domain/one-on-ones/note-draft';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { NO_REPEAT, repeatSchema, type Schedule } from '@/domain/one-on-ones/schedule';
import { isInSeries } from '@/domain/one-on-ones/series';
import { useToday } from '@/hooks/dates/use-now';
import type { NoteEditors } from '@/hooks/one-on-ones/use-note-editors';
import { useRemovalToast } from '@/hooks/one-on-ones/use-removal-toast';

import { ScheduleSheet } from './schedule-sheet';

interface MeetingMenuProps {
  editors: NoteEditors;
  pair: PairOverview;
  draft: NoteDraft;
}

export function MeetingMenu({ editors, pair, draft }: MeetingMenuProps): ReactElement {
  const { agendaEditor, privateNoteEditor } = editors;
  const { showToast } = useToast();
  const showRemovalToast = useRemovalToast();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'menu' | 'schedule' | null>(null);
  const hasPrivateNote = useStore(privateNoteEditor.store, ({ body }) => body.trim() !== '');
  const isOccurrence = isInSeries(draft.content, pair.series);
  const scheduleLabel = isOccurrence ? 'Move this 1:1' : 'Change date or time';
  const isEmpty = draft.content.agenda.length === 0 && !hasPrivateNote;
  const { carriedInIds = [], carriedOutIds = [] } = draft.base ?? {};
  const carriedItemIds = getOpenItems({ agenda: draft.content.agenda, carriedOutIds })
    .map(({ id }) => id)
    .filter((id) => carriedInIds.includes(id));

  function dropCarriedItems(): void {
    const rows = agendaEditor.store.getState().rows.filter(({ id }) => carriedItemIds.includes(id));
    showRemovalToast(agendaEditor.removeRows(rows.map(({ rowKey }) => rowKey)), rows.length);
  }

  function openMenu(): void {
    void agendaEditor.focusRow(null);
    setOpenSheet('menu');
  }

  function saveSchedule(schedule: Schedule): Promise<void> {
    setOpenSheet(null);
    return agendaEditor.save(schedule);
  }

  function deleteMeeting(): Promise<void> {
    navigateBack();
    showToast({
      message: '1:1 deleted',
      action: { label: 'Undo', onPress: () => void agendaEditor.save({ isDeleted: false }) },
    });
    return agendaEditor.save({ isDeleted: true });
  }

  function skipMeeting(): Promise<void> {
    navigateBack();
    showToast({
      message: '1:1 skipped',
      action: { label: 'Undo', onPress: () => void agendaEditor.save({ isSkipped: false }) },
    });
    return agendaEditor.save({ isSkipped: true });
  }

  const skipAction: SheetAction = {
    label: 'Skip this 1:1',
    subtitle: 'Its open items move to your next one.',
    icon: 'event-busy',
    onPress: skipMeeting,
  };
  const deleteAction: SheetAction = {
    label: 'Delete 1:1',
    subtitle: isEmpty ? undefined : 'Only a 1:1 with nothing written in it can be deleted.',
    icon: 'delete-outline',
    destructive: true,
    disabled: !isEmpty,
    onPress: deleteMeeting,
  };

  return (
    <>
      <IconButton icon="more-horiz" label="1:1 options" filled onPress={openMenu} />
      <ActionSheet
        visible={openSheet === 'menu'}
        title="This 1:1"
        onClose={() => setOpenSheet(null)}
        actions={[
          { label: scheduleLabel, icon: 'edit-calendar', onPress: () => setOpenSheet('schedule') },
          skipAction,
          {
            label: 'See all your 1:1s',
            icon: 'history',
            onPress: () => router.dismissTo(`/one-on-ones/${pair.id}`),
          },
          ...(carriedItemIds.length > 0
            ? [
                {
                  label: 'Drop carried-over items',
                  icon: 'playlist-remove' as const,
                  onPress: dropCarriedItems,
                },
              ]
            : []),
          // A date of the repeat is skipped, so that it stays in the list and can be restored.
          ...(isOccurrence && draft.content.meetingDate >= today ? [] : [deleteAction]),
        ]}
      />
      <ScheduleSheet
        visible={openSheet === 'schedule'}
        title={scheduleLabel}
        confirmLabel="Save"
        message={isOccurrence ? 'The other dates of your repeat stay as they are.' : undefined}
        initialSchedule={pair.series ? draft.content : { ...draft.content, ...NO_REPEAT }}
        repeatOptions={pair.series ? [] : repeatSchema.options}
        otherMeetings={pair.meetings.filter(({ noteId }) => noteId !== draft.noteId)}
        onConfirm={saveSchedule}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
