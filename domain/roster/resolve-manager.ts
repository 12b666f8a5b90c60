import type { ExistingPerson } from './check-identities';
import { getAddressKey, getNameKey, isSameName, listReferenceKeys } from './person-keys';
import type { RosterEntry } from './read-roster-entry';
import { quoteValue, type ProblemCause } from './roster-problem';

type ManagerResolution = { managerEmail: string | null } | { problem: ProblemCause };

interface Person {
  email: string;
  name: string;
  /** False when their row is excluded, in which case they cannot be assigned as a manager. */
  isUsable: boolean;
}

type PeopleByKey = Map<string, Set<Person>>;

/** These exclusions affect neither an existing member's identity nor their employment status. */
function isIdentityPreservingExclusion({ exclusion }: RosterEntry): boolean {
  return ['invalid_value', 'extra_cells', 'uneven_cells', 'guest_account'].includes(exclusion?.code ?? '');
}

// Excluded rows are indexed too, so that a reference to one never resolves to another person with the same name.
function indexPeople(entries: readonly RosterEntry[], members: readonly ExistingPerson[]): PeopleByKey {
  const peopleByKey: PeopleByKey = new Map();
  const peopleByEmail = new Map<string, Person>();
  const memberAddresses = new Set(members.map(({ email }) => email));
  function addPerson(person: Person, keys: readonly string[]): void {
    if (!peopleByEmail.has(person.email)) peopleByEmail.set(person.email, person);
    for (const key of keys) peopleByKey.set(key, (peopleByKey.get(key) ?? new Set<Person>()).add(person));
  }

  for (const { row, keys } of entries.filter(({ exclusion }) => !exclusion)) {
    addPerson({ email: row.email, name: row.name, isUsable: true }, keys);
  }
  for (const entry of entries.filter(({ exclusion }) => exclusion)) {
    const { email, name } = entry.row;
    const owner = email ? peopleByEmail.get(email) : undefined;
    // A second row of the same person, as after a rehire, adds to their keys.
    if (owner && (!entry.hasName || isSameName(owner.name, name))) addPerson(owner, entry.keys);
    else {
      const keys = entry.keys.filter((key) => !owner || key !== getAddressKey(email));
      addPerson(
        { email, name, isUsable: memberAddresses.has(email) && isIdentityPreservingExclusion(entry) },
        keys,
      );
    }
  }
  for (const { email, name } of members) {
    if (email === null) continue;
    const person = peopleByEmail.get(email) ?? { email, name, isUsable: true };
    addPerson(person, [getAddressKey(email), getNameKey(name)]);
  }
  return peopleByKey;
}

function createFailure(code: ProblemCause['code'], message: string): ManagerResolution {
  return { problem: { code, message } };
}

function resolveReferences(references: readonly string[], peopleByKey: PeopleByKey): ManagerResolution {
  const matches = references.flatMap((reference) =>
    listReferenceKeys(reference).flatMap((key) => {
      const people = peopleByKey.get(key);
      return people ? { reference, people } : [];
    }),
  );
  const exactMatch = matches.find(({ people }) => people.size === 1);
  const [manager] = exactMatch?.people ?? [];

  if (!exactMatch || !manager) {
    const [match] = matches;
    const quotedReference = quoteValue(match?.reference ?? references[0] ?? '');
    return match
      ? createFailure(
          'ambiguous_manager',
          `Their manager, ${quotedReference}, could be ${match.people.size} different people. Use an e-mail address instead.`,
        )
      : createFailure(
          'unknown_manager',
          `We can’t find their manager, ${quotedReference}, in your list or your organisation.`,
        );
  }
  const [otherManager] = matches.find(({ people }) => !people.has(manager))?.people ?? [];
  if (otherManager) {
    const message = `This row gives two different managers: ${quoteValue(manager.name)} and ${quoteValue(otherManager.name)}.`;
    return createFailure('ambiguous_manager', message);
  }
  if (manager.isUsable) return { managerEmail: manager.email };
  return createFailure(
    'unavailable_manager',
    `Their manager, ${quoteValue(manager.name)}, isn’t being imported.`,
  );
}

/** Returns a function that resolves a row's references among the rows and the members. They must agree. */
export function createManagerResolver(
  entries: readonly RosterEntry[],
  members: readonly ExistingPerson[],
): (references: readonly string[]) => ManagerResolution {
  const peopleByKey = indexPeople(entries, members);
  // A team's rows repeat the same references.
  const resolutions = new Map<string, ManagerResolution>([['', { managerEmail: null }]]);

  return (references) => {
    const cacheKey = references.join('\n');
    const resolution = resolutions.get(cacheKey) ?? resolveReferences(references, peopleByKey);
    resolutions.set(cacheKey, resolution);
    return resolution;
  };
}
