import type { Cycle } from '@/domain/cycles/cycle';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { formatAverageRating, getRatingLabel } from '@/domain/reviews/answers';
import { ASSIGNMENT_KIND_LABELS, REVIEWER_LABELS } from '@/domain/reviews/assignment';
import type { Release } from '@/domain/sharing/release';
import { escapeHtml } from '@/domain/text/escape-html';

import { describeDistribution } from './review-pool';
import { type Comparison, type QuestionReport, type SubjectReport } from './subject-report';

const STYLES = `
@page { margin: 18mm; }
body { font: 11pt/1.45 -apple-system, Roboto, sans-serif; color: #11181C; }
h1 { font-size: 22pt; margin: 0; }
h2 { font-size: 14pt; margin: 20pt 0 6pt; padding-bottom: 3pt; border-bottom: 1.5pt solid #E25B21; }
h3 { font-size: 11.5pt; margin: 12pt 0 2pt; }
h2, h3, small { break-after: avoid; }
p { margin: 2pt 0 8pt; white-space: pre-wrap; overflow-wrap: anywhere; }
small { display: block; color: #5F5F66; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 4pt 6pt 4pt 0; text-align: start; border-bottom: 0.5pt solid #D0D0D5; }`;

interface ResultsDocument {
  cycle: Cycle;
  subjectId: string;
  report: SubjectReport;
  release: Release | undefined;
  getName(memberId: string): string;
}

/** Every text reaches the page through this function, so markup in it stays text. */
function formatElement(tag: string, text: string): string {
  return `<${tag} dir="auto">${escapeHtml(text)}</${tag}>`;
}

function formatSection(title: string, parts: readonly string[]): string {
  return parts.length === 0 ? '' : formatElement('h2', title) + parts.join('');
}

function formatRating(rating: number, { settings }: Cycle): string {
  return `${rating} of 5 · ${getRatingLabel(rating, settings.ratingLabels)}`;
}

function formatComparisons(comparisons: readonly Comparison[]): string[] {
  const formatRow = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell) => formatElement(tag, cell)).join('')}</tr>`;
  const rows = comparisons.map(({ question, selfRating, othersAverage }) =>
    formatRow('td', [question.prompt, formatAverageRating(selfRating), formatAverageRating(othersAverage)]),
  );
  return rows.length === 0
    ? []
    : [`<table>${formatRow('th', ['Question', 'Self', 'Others'])}${rows.join('')}</table>`];
}

function formatDetail(
  { question, namedAnswers, pools }: QuestionReport,
  { cycle, getName }: ResultsDocument,
): string[] {
  return [
    formatElement('h3', question.prompt),
    ...namedAnswers.flatMap(({ reviewerId, kind, answer }) => [
      formatElement('small', `${getName(reviewerId)} · ${ASSIGNMENT_KIND_LABELS[kind]}`),
      formatElement('p', typeof answer === 'number' ? formatRating(answer, cycle) : answer),
    ]),
    ...pools.flatMap(({ kind, distribution, texts }) => [
      formatElement('small', `${REVIEWER_LABELS[kind]}, anonymous`),
      ...(question.kind === 'rating' ? [describeDistribution(distribution)] : texts).map((text) =>
        formatElement('p', text),
      ),
    ]),
  ];
}

/** Returns the page from which the device prints a subject's results to PDF. */
export function formatResultsHtml(document: ResultsDocument): string {
  const { cycle, subjectId, report, release, getName } = document;
  const { managerWords, comparisons, details } = report;
  const body = [
    formatElement('h1', getName(subjectId)),
    formatElement('small', `${cycle.name} · ${formatCycleDates(cycle)}`),
    release?.overallRating &&
      formatSection('Overall rating', [formatElement('p', formatRating(release.overallRating, cycle))]),
    release?.summary &&
      release.releasedById &&
      formatSection(`Summary from ${getName(release.releasedById)}`, [formatElement('p', release.summary)]),
    managerWords &&
      formatSection(
        `Manager review by ${getName(managerWords.reviewerId)}`,
        managerWords.answers.map(
          ({ question, text }) => formatElement('h3', question.prompt) + formatElement('p', text),
        ),
      ),
    formatSection('Self and others', formatComparisons(comparisons)),
    formatSection(
      'In detail',
      details.flatMap((detail) => formatDetail(detail, document)),
    ),
    release?.acknowledgement === 'given' &&
      formatSection('Acknowledgement', [
        formatElement('small', `${getName(subjectId)} confirmed receipt, which is not agreement.`),
        formatElement('p', release.comment),
      ]),
  ];
  const head = `<meta charset="utf-8"><title>${escapeHtml(cycle.name)}</title><style>${STYLES}</style>`;
  return `<!doctype html><html lang="en-GB"><head>${head}</head><body>${body.filter(Boolean).join('')}</body></html>`;
}
