import { useState } from 'react';

import { useToast } from '@/context/toast-context';
import { getQuestionsForKind, type Question } from '@/domain/cycles/cycle';
import { MAX_ANSWER_LENGTH } from '@/domain/reviews/answers';
import { formatInteger } from '@/domain/text/format-count';
import { appendCitation, areCitationsAllowed, type Citation } from '@/domain/timeline/citation';
import type { SchemaForm } from '@/hooks/forms/use-schema-form';
import type { Review } from '@/hooks/reviews/use-review';
import type { ReviewDraft } from '@/lib/reviews/review-draft';

type CitationTarget = Question & { number: number };

export interface Citations {
  /** The questions that can take a citation. */
  targets: CitationTarget[];
  /** The answer being written. Undefined when the review offers no citation. */
  target: CitationTarget | undefined;
  selectTarget: (questionId: string) => void;
  addCitation: (citation: Citation) => void;
}

export function useCitations(
  { assignment: { kind }, cycle }: Review,
  form: SchemaForm<ReviewDraft>,
  onCited: (questionId: string) => void,
): Citations {
  const { showToast } = useToast();
  const [targetId, selectTarget] = useState<string>();
  const targets = getQuestionsForKind(cycle.questions, kind)
    .map((question, index) => ({ ...question, number: index + 1 }))
    .filter((question) => question.kind === 'text' && areCitationsAllowed(kind, cycle.settings));
  const target = targets.find(({ id }) => id === targetId) ?? targets[0];

  function addCitation(citation: Citation): void {
    if (!target) return;
    const result = appendCitation(String(form.state.values.answers[target.id] ?? ''), citation);

    if (result.status === 'added') {
      form.setFieldValue(`answers.${target.id}`, result.answer);
      onCited(target.id);
      showToast({ message: `Cited in question ${target.number}` });
    } else if (result.status === 'duplicate') {
      showToast({ message: `That’s already cited in question ${target.number}.`, tone: 'info' });
    } else {
      const limit = formatInteger(MAX_ANSWER_LENGTH);
      showToast({
        message: `That would take your answer past ${limit} characters. Shorten it first.`,
        tone: 'error',
      });
    }
  }

  return { targets, target, selectTarget, addCitation };
}
