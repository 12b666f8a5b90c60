import { useState, type ReactElement } from 'react';

import { OverallRatingCard, QuestionCard } from '@/components/reviews/question-card';
import { SheetCanvas } from '@/components/reviews/sheet-canvas';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { Notice } from '@/components/ui/notice';
import { needsOverallRating } from '@/domain/calibration/overall-rating';
import { getQuestionsForKind, type Cycle } from '@/domain/cycles/cycle';
import { listReviewKinds } from '@/domain/cycles/cycle-settings';
import { REVIEWER_LABELS, type Answers, type AssignmentKind } from '@/domain/reviews/assignment';

interface FormPreviewSheetProps {
  visible: boolean;
  cycle: Pick<Cycle, 'questions' | 'settings'>;
  onClose: () => void;
}

export function FormPreviewSheet({
  cycle: { questions, settings },
  ...sheetProps
}: FormPreviewSheetProps): ReactElement {
  const [kind, setKind] = useState<AssignmentKind>('self');
  const [answers, setAnswers] = useState<Answers>({});
  const kindQuestions = getQuestionsForKind(questions, kind);

  function resetPreview(): void {
    setKind('self');
    setAnswers({});
  }

  return (
    <BottomSheet {...sheetProps} title="Form preview" fullHeight scrollable={false} onClosed={resetPreview}>
      <ChipTabs
        options={listReviewKinds(settings).map((value) => ({ value, label: REVIEWER_LABELS[value] }))}
        value={kind}
        onChange={setKind}
      />
      <SheetCanvas key={kind}>
        <Notice inline icon="visibility" message="This is what reviewers see. Nothing here is saved." />
        {kindQuestions.length === 0 && <Notice tone="warning" message="These reviewers have no questions." />}
        {kindQuestions.map((question, index) => (
          <QuestionCard
            key={question.id}
            caption={`Question ${index + 1}`}
            question={question}
            ratingLabels={settings.ratingLabels}
            answer={answers[question.id]}
            onChange={(answer) => setAnswers({ ...answers, [question.id]: answer })}
          />
        ))}
        {needsOverallRating(kind, settings) && (
          <OverallRatingCard
            ratingLabels={settings.ratingLabels}
            answer={answers.overallRating}
            onChange={(overallRating) => setAnswers({ ...answers, overallRating })}
          />
        )}
      </SheetCanvas>
    </BottomSheet>
  );
}
