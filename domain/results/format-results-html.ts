import type { Cycle } from '@/domain/cycles/cycle';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { formatDateWithYear } from '@/domain/dates/format-date';
import { formatAverageRating, getRatingLabel } from '@/domain/reviews/answers';
import { ASSIGNMENT_KIND_LABELS, REVIEWER_LABELS } from '@/domain/reviews/assignment';
import type { Release } from '@/domain/sharing/release';
import { escapeHtml } from '@/domain/text/escape-html';

import { describeDistribution } from './review-pool';
import { type Comparison, type QuestionReport, type SubjectReport } from './subject-report';

const STYLES = `
@page { margin: 18mm; }
body { font: 11pt/1.45 -apple-system, Roboto, sans-serif; color: #11181C; overflow-wrap: anywhere; }
h1 { font-size: 24pt; line-height: 1.2; margin: 0; }
h2 { font-size: 14pt; margin: 20pt 0 6pt; padding-bottom: 3pt; border-bottom: 1.5pt solid #E25B21; }
h3 { font-size: 11.5pt; margin: 14pt 0 4pt; }
h2, h3, small { break-after: avoid; }
p, blockquote { margin: 2pt 0 8pt; white-space: pre-wrap; }
blockquote { padding-inline-start: 8pt; border-inline-start: 2pt solid #D0D0D5; }
strong { display: block; font-size: 18pt; color: #B8400E; }
small { display: block; color: #5F5F66; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; break-inside: avoid; }
th, td { padding: 4pt 6pt 4pt 0; text-align: start; border-bottom: 0.5pt solid #D0D0D5; }
th:first-child, td:first-child { width: 55%; }`;

interface ResultsDocument {
  cycle: Cycle;
  subjectId: string;
  report: SubjectReport;
  release: Release | undefined;
  timeZone: string;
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

function formatRow(tag: 'th' | 'td', cells: readonly string[]): string {
  return `<tr>${cells.map((cell) => formatElement(tag, cell)).join('')}</tr>`;
}

function formatComparisons(comparisons: readonly Comparison[]): string[] {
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
): string {
  const entries = [
    ...namedAnswers.map(({ reviewerId, kind, answer }) => ({
      author: `${getName(reviewerId)} · ${ASSIGNMENT_KIND_LABELS[kind]}`,
      texts: [typeof answer === 'number' ? formatRating(answer, cycle) : answer],
    })),
    ...pools.map(({ kind, distribution, texts }) => ({
      author: `${REVIEWER_LABELS[kind]}, anonymous`,
      texts: question.kind === 'rating' ? [describeDistribution(distribution)] : texts,
    })),
  ];
  const heading = formatElement('h3', question.prompt);
  if (question.kind === 'rating') {
    return `${heading}<table>${entries.map(({ author, texts }) => formatRow('td', [author, ...texts])).join('')}</table>`;
  }
  const quotes = entries.flatMap(({ author, texts }) => [
    formatElement('small', author),
    ...texts.map((text) => formatElement('blockquote', text)),
  ]);
  return heading + quotes.join('');
}

function formatAcknowledgement({ subjectId, release, timeZone, getName }: ResultsDocument): string[] {
  if (!release?.acknowledgedAt) return [];
  const date = formatDateWithYear(getCalendarDate(release.acknowledgedAt, timeZone));
  return [
    formatElement('p', `${getName(subjectId)} confirmed receipt on ${date}. Receipt is not agreement.`),
    release.comment && formatElement('blockquote', release.comment),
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
      formatSection('Overall rating', [formatElement('strong', formatRating(release.overallRating, cycle))]),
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
      details.map((detail) => formatDetail(detail, document)),
    ),
    formatSection('Acknowledgement', formatAcknowledgement(document)),
  ];
  const head = `<meta charset="utf-8"><title>${escapeHtml(cycle.name)}</title><style>${STYLES}</style>`;
  return `<!doctype html><html lang="en-GB"><head>${head}</head><body>${body.filter(Boolean).join('')}</body></html>`;
}
