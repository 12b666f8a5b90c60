import { isDeepStrictEqual } from 'node:util';

export type WriteKind = 'feedback' | 'recognition' | 'applause' | 'agenda' | 'privateNote' | 'reviewDraft';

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

/** Compares `writes` with `records`, and describes each loss, duplicate and change of author. */
export function findDeliveryViolations(writes: LoggedWrite[], records: FinalRecord[]): string[] {
  return writes.flatMap(({ marker, kind, clientName, authorId, minimumCount, maximumCount }) => {
    const matches = records.filter(({ text }) => text.includes(marker));
    const count = matches.reduce((sum, { text }) => sum + text.split(marker).length - 1, 0);
    const subject = `${kind} ${marker} of ${clientName}`;

    if (count < minimumCount) return `Lost: ${subject}`;
    if (count > 0 && maximumCount === 0) return `Unexpected: ${subject} was removed or reported as failed`;
    if (count > maximumCount)
      return `Duplicated: ${subject} occurs in ${JSON.stringify(matches.map(({ text }) => text))}`;
    const isMisplaced = matches.some(
      (record) => record.kind !== kind || (authorId !== null && record.authorId !== authorId),
    );
    return isMisplaced ? `Crossed accounts: ${subject} is stored with another author or kind` : [];
  });
}

/** Describes each agenda item whose owner or open state is not one that its users left it in. */
export function findItemStateViolations(writes: LoggedWrite[], records: FinalRecord[]): string[] {
  return writes.flatMap(({ marker, clientName, allowedStates }) =>
    records.flatMap(({ text, state }) => {
      if (!allowedStates || !state || !text.includes(marker)) return [];
      if (allowedStates.some((allowedState) => isDeepStrictEqual(allowedState, state))) return [];
      const [actual, expected] = [state, allowedStates].map((value) => JSON.stringify(value));
      return `Wrong state: agenda ${marker} of ${clientName} is ${actual}; expected one of ${expected}`;
    }),
  );
}

/** Describes each write that a device stores outside the storage of the members who may read it. */
export function findStorageLeaks(writes: LoggedWrite[], storageEntries: Map<string, string>): string[] {
  return [...storageEntries].flatMap(([key, json]) =>
    writes
      .filter(
        ({ marker, readerIds }) => json.includes(marker) && !readerIds.some((id) => isMemberKey(key, id)),
      )
      .map(({ kind, marker }) => `Crossed accounts: ${kind} ${marker} is stored at ${key}`),
  );
}

export function isMemberKey(storageKey: string, memberId: string): boolean {
  return storageKey.includes(`/members/${memberId}/`);
}
