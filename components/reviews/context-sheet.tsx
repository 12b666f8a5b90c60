import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { useSession } from '@/context/session-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { useMember } from '@/hooks/directory/use-directory';
import type { Review } from '@/hooks/reviews/use-review';
import type { Citations } from '@/hooks/timeline/use-citations';

import { LastCycleContext, NotesContext } from './context-sections';
import { ContextTimeline } from './context-timeline';
import { SheetCanvas } from './sheet-canvas';
import { SubjectResults } from './subject-results';

const MANAGER_TABS = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'reviews', label: 'This cycle' },
  { value: 'notes', label: '1:1 notes' },
  { value: 'last-cycle', label: 'Last cycle' },
] as const;

type Tab = (typeof MANAGER_TABS)[number]['value'];

interface ContextSheetProps {
  visible: boolean;
  review: Review;
  citations: Citations;
  onClose: () => void;
}

/** What the reviewer may already read about the subject. Nothing is read until the sheet opens. */
export function ContextSheet({ visible, review, citations, onClose }: ContextSheetProps): ReactElement {
  const { assignment, cycle } = review;
  const subject = useMember(assignment.subjectId);
  const isManager = subject.managerId === useSession().memberId;
  const [selectedTab, setSelectedTab] = useState<Tab>('timeline');
  const tab = isManager ? selectedTab : 'timeline';

  return (
    <BottomSheet
      visible={visible}
      title={assignment.kind === 'self' ? 'About you' : `About ${getFirstName(subject)}`}
      fullHeight
      scrollable={false}
      onClose={onClose}
    >
      {isManager && <ChipTabs options={MANAGER_TABS} value={tab} onChange={setSelectedTab} />}
      <SheetCanvas key={tab} scrollable={tab !== 'timeline'}>
        {tab === 'timeline' && <ContextTimeline review={review} subject={subject} citations={citations} />}
        {tab === 'reviews' && <SubjectResults cycle={cycle} subjectId={subject.id} isInSheet />}
        {tab === 'notes' && <NotesContext subject={subject} />}
        {tab === 'last-cycle' && <LastCycleContext subject={subject} />}
      </SheetCanvas>
    </BottomSheet>
  );
}
