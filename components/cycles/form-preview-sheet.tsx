import { useState, type ReactElement } from 'react';

import { QuestionCard } from '@/components/reviews/question-card';
import { SheetCanvas } from '@/components/reviews/sheet-canvas';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Notice } from '@/components/ui/notice';
import type { Question } from '@/domain/cycles/cycle';
import type { Answers } from '@/domain/reviews/assignment';

interface FormPreviewSheetProps {
  visible: boolean;
  questions: readonly Question[];
  onClose: () => void;
}

export function FormPreviewSheet({ questions, ...sheetProps }: FormPreviewSheetProps): ReactElement {
  const [answers, setAnswers] = useState<Answers>({});

  return (
    <BottomSheet
      {...sheetProps}
      title="Form preview"
      fullHeight
      scrollable={false}
      onClosed={() => setAnswers({})}
    >
      <SheetCanvas>
        <Notice inline icon="visibility" message="This is what reviewers see. Nothing here is saved." />
        {questions.map((question, index) => (
          <QuestionCard
            key={question.id}
            index={index}
            question={question}
            answer={answers[question.id]}
            onChange={(answer) => setAnswers({ ...answers, [question.id]: answer })}
          />
        ))}
      </SheetCanvas>
    </BottomSheet>
  );
}
