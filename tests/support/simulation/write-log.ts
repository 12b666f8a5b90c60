import { isDeepStrictEqual } from 'node:util';

export type WriteKind =
  | 'feedback'
  | 'recognition'
  | 'applause'
  | 'agenda'
  | 'privateNote'
  | 'reviewDraft'
  | 'goal'
  | 'checkIn'
  | 'surveyAnswer';

interface ItemState {
  ownerId: string | null;
  isOpen: boolean;
}

/** One thing that a user wrote. `marker` is its text, by which it is found again. */
export interface LoggedWrite {
  marker: string;
  kind: WriteKind;
  clientName: string;
  /** Null when the containing record belongs to no single member. */
  authorId: string | null;
  /** The members whose storage may hold `marker`. */
  readerIds: string[];
  /** How often `marker` must and may occur in the final records. */
  minimumCount: number;
  maximumCount: number;
  /** For a form: the id of its outbox item. */
  itemId?: string;
  /** For an agenda item: the states that it may end in. An unconfirmed change adds one. */
  allowedStates?: ItemState[];
}

/** A document, agenda item or draft as it is stored after the run. */
export interface FinalRecord {
  kind: WriteKind;
  authorId: string;
  text: string;
  state?: ItemState;
}

function listMarkers(text: string): string[] {
  return text.match(/<[\w-]+>/g) ?? [];
}

/** A record is listed once for each occurrence of the marker in its text. */
function indexByMarker(records: FinalRecord[]): Map<string, FinalRecord[]> {
  const recordsByMarker = new Map<string, FinalRecord[]>();
  for (const record of records) {
    for (const marker of listMarkers(record.text)) {
      recordsByMarker.set(marker, [...(recordsByMarker.get(marker) ?? []), record]);
    }
  }
  return recordsByMarker;
}

function findWriteViolation(write: LoggedWrite, matches: FinalRecord[]): string | undefined {
  const { marker, kind, clientName, authorId, minimumCount, maximumCount, allowedStates } = write;
  const subject = `${kind} ${marker} of ${clientName}`;
  const isMisattributed = (record: FinalRecord) =>
    record.kind !== kind || (authorId !== null && record.authorId !== authorId);
  const hasWrongState = ({ state }: FinalRecord) =>
    allowedStates?.every((allowedState) => !isDeepStrictEqual(allowedState, state));

  if (matches.length < minimumCount) return `Lost: ${subject}`;
  if (matches.length > 0 && maximumCount === 0) {
    return `Unexpected: ${subject} was removed, refused or reported as failed`;
  }
  if (matches.length > maximumCount) return `Duplicated: ${subject} occurs in ${JSON.stringify(matches)}`;
  if (matches.some(isMisattributed)) return `Crossed accounts: ${subject} has another author or kind`;
  if (matches.some(hasWrongState)) {
    const [actual, expected] = [matches[0]?.state, allowedStates].map((value) => JSON.stringify(value));
    return `Wrong state: ${subject} is ${actual}; expected one of ${expected}`;
  }
  return undefined;
}

/** Describes each of `writes` that is lost or duplicated, or has another author, owner or open state. */
export function findWriteViolations(writes: LoggedWrite[], records: FinalRecord[]): string[] {
  const recordsByMarker = indexByMarker(records);
  return writes.flatMap((write) => findWriteViolation(write, recordsByMarker.get(write.marker) ?? []) ?? []);
}

/** Describes each write that a device stores outside the storage of the members who may read it. */
export function findStorageLeaks(writes: LoggedWrite[], storageEntries: Map<string, string>): string[] {
  const writesByMarker = new Map(writes.map((write) => [write.marker, write]));
  return [...storageEntries].flatMap(([key, json]) =>
    listMarkers(json)
      .flatMap((marker) => writesByMarker.get(marker) ?? [])
      .filter(({ readerIds }) => !readerIds.some((id) => isMemberKey(key, id)))
      .map(({ kind, marker }) => `Crossed accounts: ${kind} ${marker} is stored at ${key}`),
  );
}

export function isMemberKey(storageKey: string, memberId: string): boolean {
  return storageKey.includes(`/members/${memberId}/`);
}

/** Returns one violation if `actual` differs from `expected`, and none otherwise. */
export function describeMismatch(subject: string, actual: unknown, expected: unknown): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  return [`${subject} is ${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}`];
}
