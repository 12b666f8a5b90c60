import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { DEMO_TIME_ZONE, getRelativeCalendarDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import { carryOverItems } from '@/domain/one-on-ones/carry-over';
import { createEmptyNote } from '@/domain/one-on-ones/create-note';
import { createNewItem, type AgendaItem, type Note } from '@/domain/one-on-ones/note';
import { createNoteId, createPair, type Pair } from '@/domain/one-on-ones/pair';
import { getPrivateNoteId } from '@/domain/one-on-ones/private-note';
import { createSchedule, type MeetingTime } from '@/domain/one-on-ones/schedule';
import type { Series } from '@/domain/one-on-ones/series';
import { resolveWallClockTime } from '@/functions/src/one-on-ones/occurrences';
import { toNoteDocument, toPairDocument } from '@/functions/src/one-on-ones/pair-documents';
import type { PairScope, PairState } from '@/functions/src/one-on-ones/pair-state';
import { continueSeries, startSeries } from '@/functions/src/one-on-ones/series-changes';

const { admin, manager, employee, peer, longName, rightToLeftName, deactivated } = MEMBER_IDS;

interface PairSample {
  pair: Pair;
  /** Repeats from the latest of `meetings`. */
  repeat?: Series['repeat'];
  startTime?: string;
  /** Keyed by the last part of the note's id. */
  meetings: Record<string, { dayOffset: number; items: ItemSample[] }>;
}

type ItemSample = [text: string, authorId: string, fields?: Partial<AgendaItem>];

const DONE_FIELDS = { done: true };

const PAIR_SAMPLES: PairSample[] = [
  {
    pair: createPair(manager, employee),
    repeat: 'weekly',
    startTime: '10:00',
    meetings: {
      earlier: {
        dayOffset: -13,
        items: [
          ['Goals for the quarter', manager, DONE_FIELDS],
          ['Mentoring Freya when she starts', employee, DONE_FIELDS],
        ],
      },
      last: {
        dayOffset: -6,
        items: [
          ['How the billing migration went', employee, DONE_FIELDS],
          ['Ask finance about the conference budget', manager, { ownerId: manager }],
          ['Tidy the team wiki', employee, { carryCount: 3 }],
          ['On-call load in December', employee, DONE_FIELDS],
          ['Write up the billing migration', manager, { ...DONE_FIELDS, ownerId: employee }],
        ],
      },
      next: {
        dayOffset: 1,
        items: [
          ['What the step to staff engineer looks like, and which projects would get me there', employee],
          ['Draft the search redesign proposal', manager, { ownerId: employee, editorId: employee }],
          ['Book time off for half-term', employee, DONE_FIELDS],
        ],
      },
    },
  },
  {
    pair: createPair(manager, peer),
    meetings: {
      last: {
        dayOffset: -38,
        items: [
          ['Release checklist', peer, DONE_FIELDS],
          ['Pairing more with design', manager],
        ],
      },
    },
  },
  {
    pair: createPair(manager, longName),
    startTime: '15:30',
    meetings: {
      last: { dayOffset: -9, items: [['First month: what’s working?', manager, DONE_FIELDS]] },
      next: { dayOffset: 5, items: [] },
    },
  },
  {
    pair: createPair(manager, rightToLeftName),
    repeat: 'monthly',
    meetings: {
      next: {
        dayOffset: 0,
        items: [
          ['أود مناقشة خطة إطلاق النسخة العربية من التطبيق', rightToLeftName],
          ['Celebrate the accessibility audit 🎉', manager],
          ['Launch in March', manager, { id: 'launch' }],
          ['Launch in April', manager, { id: 'launch.fork', editorId: rightToLeftName }],
        ],
      },
    },
  },
  {
    pair: createPair(manager, deactivated),
    meetings: {
      last: { dayOffset: -75, items: [['Handover of the payments service', deactivated, DONE_FIELDS]] },
    },
  },
  {
    pair: createPair(admin, employee),
    meetings: { last: { dayOffset: -120, items: [['Moving to the platform team', employee, DONE_FIELDS]] } },
  },
];

function createMeetingTime(meetingDate: string, startTime: string): MeetingTime {
  const startsAt = resolveWallClockTime(meetingDate, startTime, DEMO_TIME_ZONE);
  return { startsAt, timeZone: DEMO_TIME_ZONE, durationMinutes: 30, reminderMinutes: 10 };
}

function createPairState({ repeat, startTime, meetings }: PairSample, scope: PairScope): PairState {
  const notes = Object.entries(meetings).map(([name, { dayOffset, items }]): Note => {
    const meetingDate = getRelativeCalendarDate(dayOffset);
    return {
      ...createEmptyNote(createNoteId(scope.pair.id, name), scope.orgId, createSchedule(meetingDate)),
      time: startTime ? createMeetingTime(meetingDate, startTime) : null,
      agenda: items.map(([text, authorId, fields], index) => ({
        ...createNewItem(`${name}-${index}`, text, authorId),
        ...fields,
      })),
    };
  });
  const state = { series: null, notes: carryOverItems(notes, scope.today) };
  const latestNote = state.notes.at(-1);
  if (!repeat || !latestNote) return state;
  return continueSeries(startSeries(state, latestNote, repeat, scope.today), scope);
}

export async function seedFeature({ firestore, orgId }: SeededCompany): Promise<void> {
  const now = Date.now();
  const pairs = PAIR_SAMPLES.map((sample) => {
    const scope = {
      pair: sample.pair,
      orgId,
      timeZone: DEMO_TIME_ZONE,
      now,
      today: getRelativeCalendarDate(0),
    };
    return { scope, state: createPairState(sample, scope) };
  });
  const notes = pairs.flatMap(({ state }) => state.notes);
  const privateNoteTargetId = createNoteId(createPair(manager, employee).id, 'next');

  await Promise.all([
    writeDocuments(
      firestore,
      'notes',
      notes.map((note) => toNoteDocument({ ...note, version: 1, updatedAt: now }, now)),
    ),
    writeDocuments(
      firestore,
      'oneOnOnes',
      pairs.map(({ scope, state }) => toPairDocument(state, scope)),
    ),
    writeDocuments(firestore, 'privateNotes', [
      {
        id: getPrivateNoteId(privateNoteTargetId, manager),
        orgId,
        noteId: privateNoteTargetId,
        authorId: manager,
        body: 'Priya seemed stretched last week. Ask about workload before adding anything new.\n\nSearch redesign could be her staff project.',
        version: 1,
        updatedAt: Date.now(),
      },
    ]),
  ]);
}
