import type { Cycle, Question } from '@/domain/cycles/cycle';
import {
  addPoolToResults,
  addReviewToResults,
  calculateAverageRating,
  createEmptyResults,
  sumDistributions,
  sumNumbers,
  type QuestionResult,
} from '@/domain/cycles/cycle-results';
import {
  assignmentKindSchema,
  compareByKind,
  type AssignmentKind,
  type ReviewAnswers,
} from '@/domain/reviews/assignment';
import { formatCount } from '@/domain/text/format-count';

import type { ReviewPool } from './review-pool';

/** A smaller difference between two means is described as agreement. */
const MIN_RATING_DIFFERENCE = 0.5;

export interface NamedAnswer {
  id: string;
  reviewerId: string;
  kind: AssignmentKind;
  answer: string | number;
}

export interface QuestionReport {
  question: Question;
  /** Absent for a text question. */
  distributions?: QuestionResult['distributions'];
  namedAnswers: NamedAnswer[];
  pools: { kind: AssignmentKind; distribution: number[]; texts: string[] }[];
}

export interface Comparison {
  question: Question;
  selfRating: number;
  othersAverage: number;
}

/** One subject's results, in the order of reading. The screen, the manager's preview and the PDF all show it. */
export interface SubjectReport {
  managerWords: { reviewerId: string; answers: { question: Question; text: string }[] } | null;
  comparisons: Comparison[];
  /** Without the texts in `managerWords`. */
  details: QuestionReport[];
}

function reportQuestion(
  question: Question,
  reviews: readonly ReviewAnswers[],
  pools: readonly ReviewPool[],
): QuestionReport {
  const results = createEmptyResults([question]);
  for (const review of reviews) addReviewToResults(results, review);
  for (const pool of pools) addPoolToResults(results, pool);

  return {
    question,
    distributions: results.questions[0]?.distributions,
    namedAnswers: reviews.flatMap(({ id, reviewerId, kind, answers }) => {
      const answer = answers[question.id];
      return answer && (question.kind === 'rating' || kind !== 'manager')
        ? { id, reviewerId, kind, answer }
        : [];
    }),
    pools: assignmentKindSchema.options.flatMap((kind) => {
      const parts = pools.filter((pool) => pool.kind === kind);
      const distribution = sumDistributions(parts.map(({ ratings }) => ratings[question.id] ?? []));
      const texts = parts.flatMap((part) => part.texts[question.id] ?? []);
      return sumNumbers(distribution) + texts.length > 0 ? { kind, distribution, texts } : [];
    }),
  };
}

function compareWithSelf({ question, distributions }: QuestionReport): Comparison[] {
  if (!distributions) return [];
  const { self, ...others } = distributions;
  const selfRating = calculateAverageRating(self);
  const othersAverage = calculateAverageRating(sumDistributions(Object.values(others)));
  return selfRating === null || othersAverage === null ? [] : [{ question, selfRating, othersAverage }];
}

export function createSubjectReport(
  { questions }: Pick<Cycle, 'questions'>,
  reviews: readonly ReviewAnswers[],
  pools: readonly ReviewPool[],
): SubjectReport {
  const sortedReviews = [...reviews].sort(compareByKind);
  const details = questions.map((question) => reportQuestion(question, sortedReviews, pools));
  const managerReview = reviews.find(({ kind }) => kind === 'manager');
  const answers = questions.flatMap((question) => {
    const text = managerReview?.answers[question.id];
    return typeof text === 'string' && text !== '' ? { question, text } : [];
  });

  return {
    managerWords:
      managerReview && answers.length > 0 ? { reviewerId: managerReview.reviewerId, answers } : null,
    comparisons: details.flatMap(compareWithSelf),
    details: details.filter((detail) => detail.namedAnswers.length + detail.pools.length > 0),
  };
}

export function isReportEmpty({ managerWords, details }: SubjectReport): boolean {
  return managerWords === null && details.length === 0;
}

/** Returns the conclusion of `comparisons`. `subjectName` is null when the subject is the reader. */
export function describeComparisons(comparisons: readonly Comparison[], subjectName: string | null): string {
  const differences = comparisons.map(({ selfRating, othersAverage }) => othersAverage - selfRating);
  const higherCount = differences.filter((difference) => difference >= MIN_RATING_DIFFERENCE).length;
  const lowerCount = differences.filter((difference) => difference <= -MIN_RATING_DIFFERENCE).length;
  const [name, selfRatingLabel] = subjectName === null ? ['you', 'your own'] : [subjectName, 'their own'];
  if (higherCount + lowerCount === 0) return `Others rated ${name} close to ${selfRatingLabel} ratings.`;

  const phrases = [higherCount > 0 && `higher on ${higherCount}`, lowerCount > 0 && `lower on ${lowerCount}`];
  return `Compared with ${selfRatingLabel} ratings, others rated ${name} ${phrases.filter(Boolean).join(' and ')} of ${formatCount(differences.length, 'question')}.`;
}
