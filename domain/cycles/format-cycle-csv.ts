import { getCalendarDate } from '@/domain/dates/calendar-date';
import { createUnknownMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { ASSIGNMENT_KIND_LABELS } from '@/domain/reviews/assignment';
import { DISPLAY_STATUS_LABELS, getDisplayStatus } from '@/domain/reviews/assignment-status';
import { formatCsv } from '@/domain/text/format-csv';

import type { Cycle } from './cycle';
import type { ExportFileKind, ExportRecord } from './cycle-export';

const IDENTITY_HEADERS = ['Subject', 'Subject e-mail', 'Department', 'Reviewer', 'Reviewer e-mail', 'Kind'];
const POOLED_REVIEWER = { name: 'Anonymous', email: null };

interface CycleCsvOptions {
  kind: ExportFileKind;
  cycle: Cycle;
  records: readonly ExportRecord[];
  membersById: ReadonlyMap<string, DirectoryMember>;
  timeZone: string;
  today: string;
}

/** Returns one row per record. */
export function formatCycleCsv({
  kind,
  cycle,
  records,
  membersById,
  timeZone,
  today,
}: CycleCsvOptions): string {
  const questions = kind === 'results' ? cycle.questions : [];
  const hasRatings = kind === 'results' && cycle.settings.hasOverallRating;
  const headers = [
    ...IDENTITY_HEADERS,
    'Status',
    'Submitted on',
    ...(hasRatings ? ['Overall rating'] : []),
    ...questions.map(({ prompt }) => prompt),
  ];

  const rows = records.map((record) => {
    const subject = membersById.get(record.subjectId) ?? createUnknownMember(record.subjectId);
    const reviewer =
      record.reviewerId === null
        ? POOLED_REVIEWER
        : (membersById.get(record.reviewerId) ?? createUnknownMember(record.reviewerId));
    const status = DISPLAY_STATUS_LABELS[getDisplayStatus(record, cycle, today)];
    return [
      subject.name,
      subject.email,
      subject.department,
      reviewer.name,
      reviewer.email,
      ASSIGNMENT_KIND_LABELS[record.kind],
      record.isSubjectRemoved ? `${status} (removed from the cycle)` : status,
      record.submittedAt === null ? null : getCalendarDate(record.submittedAt, timeZone),
      ...(hasRatings ? [record.overallRating] : []),
      ...questions.map(({ id }) => record.answers[id]),
    ];
  });
  return formatCsv([headers, ...rows]);
}

export function getExportFileName(cycleName: string, kind: ExportFileKind, extension = 'csv'): string {
  const words = cycleName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return `${(words ?? ['cycle']).join('-')}-${kind}.${extension}`;
}
