import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { MeetingGoals } from '@/components/goals/meeting-goals';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSession } from '@/context/session-context';
import { getDisplayName } from '@/domain/directory/directory-member';
import { isCancelled } from '@/domain/one-on-ones/note';
import { getPartnerId, isInPair, parsePair } from '@/domain/one-on-ones/pair';
import { useMember } from '@/hooks/directory/use-directory';
import { useCarryOver } from '@/hooks/one-on-ones/use-carry-over';
import { useMeetingStartFormatter } from '@/hooks/one-on-ones/use-meeting-start-formatter';
import { useNoteEditors } from '@/hooks/one-on-ones/use-note-editors';
import { usePairOverview } from '@/hooks/one-on-ones/use-pairs';

import { AgendaList } from './agenda-list';
import { MeetingMenu } from './meeting-menu';
import { NotInPairScreen } from './not-in-pair-screen';
import { NoteNotices } from './note-notices';
import { PrivateNoteField } from './private-note-field';
import { SaveIndicator } from './save-indicator';
import { StaleItemsNotice } from './stale-items-notice';

const TAB_OPTIONS = [
  { value: 'agenda', label: 'Agenda' },
  { value: 'goals', label: 'Goals' },
  { value: 'private', label: 'Private note', icon: 'lock' },
] as const;

function NoteEditor({ noteId }: { noteId: string }): ReactElement {
  const pair = usePairOverview(parsePair(noteId));
  const partner = useMember(getPartnerId(pair, useSession().memberId));
  const formatStart = useMeetingStartFormatter();
  const { editors, status, refresh } = useNoteEditors(noteId, pair);
  const draft = useStore(editors.agendaEditor.store, (state) => state.draft);
  const [tab, setTab] = useState<'agenda' | 'goals' | 'private'>('agenda');
  const scrollRef = useRef<ScrollView>(null);
  useCarryOver(pair);

  if (!draft) {
    return (
      <Screen title="1:1" subtitle={`With ${getDisplayName(partner)}`}>
        <LiveStatusView status={status} onRetry={refresh} />
      </Screen>
    );
  }

  const { time, isSkipped, isDeleted } = draft.content;
  const isPrivateNoteShown = tab === 'private' || isDeleted;
  const areGoalsShown = tab === 'goals' && pair.isCurrent && !isDeleted;
  const isAgendaShown = !isPrivateNoteShown && !areGoalsShown;
  const tabOptions = TAB_OPTIONS.filter(({ value }) => value !== 'goals' || pair.isCurrent);

  function selectTab(selectedTab: typeof tab): void {
    void editors.agendaEditor.focusRow(null);
    setTab(selectedTab);
  }

  function addToAgenda(text: string): void {
    void editors.agendaEditor.appendItem(text);
    setTab('agenda');
  }

  return (
    <Screen
      title={formatStart(draft.content)}
      subtitle={`${time ? `${time.durationMinutes} min` : '1:1'} with ${getDisplayName(partner)}`}
      scrollRef={scrollRef}
      actions={
        pair.isCurrent &&
        !isCancelled(draft.content) && <MeetingMenu editors={editors} pair={pair} draft={draft} />
      }
      footer={pair.isCurrent && <SaveIndicator editors={editors} isPrivateNoteShown={isPrivateNoteShown} />}
    >
      <NoteNotices editor={editors.agendaEditor} pair={pair} draft={draft} />
      {!isDeleted && <SegmentedControl options={tabOptions} value={tab} onChange={selectTab} />}
      {isPrivateNoteShown && (
        <PrivateNoteField editor={editors.privateNoteEditor} partner={partner} isReadOnly={!pair.isCurrent} />
      )}
      {areGoalsShown && (
        <MeetingGoals reportId={pair.reportId} onAddToAgenda={isSkipped ? undefined : addToAgenda} />
      )}
      {isAgendaShown && (
        <AgendaList
          editor={editors.agendaEditor}
          partner={partner}
          isReadOnly={!pair.isCurrent || isSkipped}
          onRowAdded={() => requestAnimationFrame(() => scrollRef.current?.scrollToEnd())}
        />
      )}
      {isAgendaShown && pair.isCurrent && !isSkipped && <StaleItemsNotice editor={editors.agendaEditor} />}
    </Screen>
  );
}

export function NoteScreen(): ReactElement {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const { memberId } = useSession();
  return isInPair(parsePair(noteId), memberId) ? (
    <NoteEditor key={noteId} noteId={noteId} />
  ) : (
    <NotInPairScreen />
  );
}
