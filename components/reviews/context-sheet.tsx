import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { useSession } from '@/context/session-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { useMember } from '@/hooks/directory/use-directory';
import type { Review } from '@/hooks/reviews/use-review';

import { FeedbackContext, LastCycleContext, NotesContext, RecognitionContext } from './context-sections';
import { SheetCanvas } from './sheet-canvas';
import { SubjectResults } from './subject-results';

const TABS = [
  { value: 'reviews', label: 'This cycle', isForManager: true },
  { value: 'recognition', label: 'Recognition', isForManager: false },
  { value: 'feedback', label: 'Feedback', isForManager: false },
  { value: 'notes', label: '1:1 notes', isForManager: true },
  { value: 'last-cycle', label: 'Last cycle', isForManager: true },
] as const;

interface ContextSheetProps {
  visible: boolean;
  review: Review;
  onClose: () => void;
}

/** What the reviewer may already read about the subject. Nothing is read until the sheet opens. */
export function ContextSheet({
  visible,
  review: { assignment, cycle },
  onClose,
}: ContextSheetProps): ReactElement {
  const { memberId } = useSession();
  const subject = useMember(assignment.subjectId);
  const isManager = subject.managerId === memberId;
  const tabs = TABS.filter(({ isForManager }) => isManager || !isForManager);
  const [selectedTab, setSelectedTab] = useState<string>();
  const tab = (tabs.find(({ value }) => value === selectedTab) ?? tabs[0])?.value ?? 'recognition';

  return (
    <BottomSheet
      visible={visible}
      title={assignment.kind === 'self' ? 'About you' : `About ${getFirstName(subject)}`}
      fullHeight
      scrollable={false}
      onClose={onClose}
    >
      <ChipTabs options={tabs} value={tab} onChange={setSelectedTab} />
      <SheetCanvas key={tab}>
        {tab === 'reviews' && <SubjectResults cycle={cycle} subjectId={subject.id} isInSheet />}
        {tab === 'recognition' && <RecognitionContext subject={subject} />}
        {tab === 'feedback' && <FeedbackContext subject={subject} />}
        {tab === 'notes' && <NotesContext subject={subject} />}
        {tab === 'last-cycle' && <LastCycleContext subject={subject} />}
      </SheetCanvas>
    </BottomSheet>
  );
}
