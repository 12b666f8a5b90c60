import { createUnknownMember } from '@/domain/directory/directory-member';
import { createPair, type OneOnOne } from '@/domain/one-on-ones/pair';

import { listNudges } from './nudges';

const today = '2027-03-31';
const reports = [createUnknownMember('ana'), createUnknownMember('ben')];

function createOneOnOne(reportId: string, meetingDate: string): OneOnOne {
  const meeting = {
    noteId: 'note',
    meetingDate,
    repeat: 'none' as const,
    openItemCount: 0,
    openActionItems: [],
  };
  return { ...createPair('manager', reportId), orgId: 'organisation', meetings: [meeting] };
}

it('omits a report with recent recognition and a recent 1:1', () => {
  const oneOnOnes = [createOneOnOne('ana', '2027-03-20'), createOneOnOne('ben', '2027-02-20')];

  const nudges = listNudges({ reports, unrecognisedReportIds: [], oneOnOnes, today });

  expect(nudges).toMatchObject([{ report: { id: 'ben' }, needsRecognition: false, needsMeeting: true }]);
});

it('lists a report who lacks both before one who lacks one', () => {
  const nudges = listNudges({ reports, unrecognisedReportIds: ['ben'], oneOnOnes: [], today });

  expect(nudges.map(({ report }) => report.id)).toEqual(['ben', 'ana']);
});

it('does not count an upcoming 1:1 as a recent one', () => {
  const oneOnOnes = [createOneOnOne('ana', '2027-04-02')];

  const [nudge] = listNudges({ reports, unrecognisedReportIds: [], oneOnOnes, today });

  expect(nudge).toMatchObject({ report: { id: 'ana' }, needsMeeting: true, hasUpcomingMeeting: true });
});

it('suggests no 1:1 while the pairs are unknown', () => {
  expect(listNudges({ reports, unrecognisedReportIds: [], oneOnOnes: null, today })).toEqual([]);
});
