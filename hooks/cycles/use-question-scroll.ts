import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

interface QuestionScroll {
  scrollRef: RefObject<ScrollView | null>;
  onQuestionLayout(index: number, offset: number): void;
  /** Scrolls to the invalid field at `path`: a question, or else the start or the end of the form. */
  scrollToError(path: readonly PropertyKey[]): void;
}

/** For a form with a `QuestionListEditor`. `trailingPath` is the field whose errors show below the questions. */
export function useQuestionScroll(trailingPath: string): QuestionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<number, number>());

  return {
    scrollRef,
    onQuestionLayout: (index, offset) => offsetsRef.current.set(index, offset),
    scrollToError(path) {
      const [field, index] = path;
      if (path.slice(0, 2).join('.') === trailingPath) scrollRef.current?.scrollToEnd();
      else
        scrollRef.current?.scrollTo({ y: field === 'questions' ? offsetsRef.current.get(Number(index)) : 0 });
    },
  };
}
