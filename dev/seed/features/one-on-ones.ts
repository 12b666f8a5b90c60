import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { getRelativeCalendarDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import { carryOverItems } from '@/domain/one-on-ones/carry-over';
import { summariseNotes } from '@/domain/one-on-ones/meeting';
import {
  createNewItem,
  getOpenItems,
  type AgendaItem,
  type Note,
  type Repeat,
} from '@/domain/one-on-ones/note';
import { createNoteId, createPair, type Pair } from '@/domain/one-on-ones/pair';
import { getPrivateNoteId } from '@/domain/one-on-ones/private-note';

const { admin, manager, employee, peer, longName, rightToLeftName, deactivated } = MEMBER_IDS;

interface PairSample {
  pair: Pair;
  repeat: Repeat;
  /** Keyed by the last part of the note's id. */
  meetings: Record<string, { dayOffset: number; items: ItemSample[] }>;
}

type ItemSample = [text: string, authorId: string, fields?: Partial<AgendaItem>];

const DONE = { done: true };

const PAIR_SAMPLES: PairSample[] = [
  {
    pair: createPair(manager, employee),
    repeat: 'weekly',
    meetings: {
      earlier: {
        dayOffset: -13,
        items: [
          ['Goals for the quarter', manager, DONE],
          ['Mentoring Freya when she starts', employee, DONE],
        ],
      },
      last: {
        dayOffset: -6,
        items: [
          ['How the billing migration went', employee, DONE],
          ['Ask finance about the conference budget', manager, { ownerId: manager }],
          ['Tidy the team wiki', employee, { carryCount: 3 }],
          ['On-call load in December', employee, DONE],
        ],
      },
      next: {
        dayOffset: 1,
        items: [
          ['What the step to staff engineer looks like, and which projects would get me there', employee],
          ['Draft the search redesign proposal', manager, { ownerId: employee, editorId: employee }],
          ['Book time off for half-term', employee, DONE],
        ],
      },
    },
  },
  {
    pair: createPair(manager, peer),
    repeat: 'fortnightly',
    meetings: {
      last: {
        dayOffset: -38,
        items: [
          ['Release checklist', peer, DONE],
          ['Pairing more with design', manager],
        ],
      },
    },
  },
  {
    pair: createPair(manager, longName),
    repeat: 'none',
    meetings: {
      last: { dayOffset: -9, items: [['First month: what’s working?', manager, DONE]] },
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
    repeat: 'none',
    meetings: { last: { dayOffset: -75, items: [['Handover of the payments service', deactivated, DONE]] } },
  },
  {
    pair: createPair(admin, employee),
    repeat: 'none',
    meetings: { last: { dayOffset: -120, items: [['Moving to the platform team', employee, DONE]] } },
  },
];

function createNotes(orgId: string, { pair, repeat, meetings }: PairSample): readonly Note[] {
  const notes = Object.entries(meetings).map(([name, { dayOffset, items }]) => ({
    id: createNoteId(pair.id, name),
    orgId,
    oneOnOneId: pair.id,
    managerId: pair.managerId,
    reportId: pair.reportId,
    meetingDate: getRelativeCalendarDate(dayOffset),
    repeat,
    isDeleted: false,
    agenda: items.map(([text, authorId, fields], index) => ({
      ...createNewItem(`${name}-${index}`, text, authorId),
      ...fields,
    })),
    carriedInIds: [],
    carriedOutIds: [],
    mutationIds: {},
    version: 1,
    updatedAt: Date.now(),
  }));
  return carryOverItems(notes, getRelativeCalendarDate(0));
}

export async function seedFeature({ firestore, orgId }: SeededCompany): Promise<void> {
  const pairs = PAIR_SAMPLES.map((sample) => ({ pair: sample.pair, notes: createNotes(orgId, sample) }));
  const privateNoteTargetId = createNoteId(createPair(manager, employee).id, 'next');

  await Promise.all([
    writeDocuments(
      firestore,
      'notes',
      pairs
        .flatMap(({ notes }) => notes)
        .map((note) => ({ ...note, hasOpenItems: getOpenItems(note).length > 0 })),
    ),
    writeDocuments(
      firestore,
      'oneOnOnes',
      pairs.map(({ pair, notes }) => ({
        ...pair,
        orgId,
        meetings: summariseNotes(notes, getRelativeCalendarDate(0)),
      })),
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
