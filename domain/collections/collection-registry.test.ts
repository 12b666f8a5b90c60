import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod/mini';

import type { CollectionDefinition } from './collection-definition';
import { COLLECTIONS } from './collection-registry';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const RULE_PATTERNS = [/match \/(\w+)\/\{\w+\} \{/g, /getDocument\('(\w+)'/g];
const SOURCE_PATTERNS = [
  /\.collection(?:Group)?\(\s*'(\w+)'/g,
  /(?<!\.)\b(?:collection|doc|queryOrganisation)\(\s*(?:[\w.]+,\s*)?'(\w+)'/g,
  /\bcollection: '(\w+)'/g,
  /(?:\bdocument: '|\.doc\(\s*`)(\w+)\//g,
];

const definitions: readonly CollectionDefinition[] = COLLECTIONS;
const definedNames = definitions.map(({ name }) => name);

function findUndefinedNames(text: string, patterns: RegExp[]) {
  const names = patterns.flatMap((pattern) => Array.from(text.matchAll(pattern), (match) => match[1]!));
  return [...new Set(names)].filter((name) => !definedNames.includes(name));
}

const readText = (...segments: string[]) => readFileSync(path.join(REPOSITORY_ROOT, ...segments), 'utf8');

// A migration reads collections that only an earlier version wrote.
function readSources(directory: string) {
  return readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.ts$/.test(file) && !file.includes('migrations'))
    .map((file) => readText(directory, file))
    .join('\n');
}

function listSchemaFields({ schema }: CollectionDefinition) {
  const { properties, anyOf, oneOf } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const shapes = (anyOf ?? oneOf)?.map((option) => option.properties) ?? [properties];
  return ['id', ...shapes.flatMap((shape) => Object.keys(shape ?? {}))];
}

function listPolicyFields({ onMemberDeletion, memberExport }: CollectionDefinition) {
  return [
    ...(typeof onMemberDeletion === 'object' ? onMemberDeletion.deleteBy : []),
    ...(typeof memberExport === 'object' ? Object.values(memberExport.sections).flat() : []),
  ];
}

it('defines every collection in firestore.rules', () => {
  expect(findUndefinedNames(readText('firestore.rules'), RULE_PATTERNS)).toEqual([]);
});

it.each(['functions/src', 'lib'])('defines every collection in %s', (directory) => {
  expect(findUndefinedNames(readSources(directory), SOURCE_PATTERNS)).toEqual([]);
});

it.each([
  "firestore.collection('badges')",
  "doc(context.firestore, 'badges', id)",
  "queryOrganisation('badges', orgId)",
  "queryOrganisation(context, 'badges')",
  "{ collection: 'badges', id }",
  "{ document: 'badges/{id}' }",
])('finds the undefined collection in %s', (source) => {
  expect(findUndefinedNames(source, SOURCE_PATTERNS)).toEqual(['badges']);
});

it('defines each collection once', () => {
  expect(definedNames).toEqual([...new Set(definedNames)]);
});

it('names each export section once', () => {
  const sectionNames = definitions.flatMap(({ memberExport }) =>
    typeof memberExport === 'object' ? Object.keys(memberExport.sections) : [],
  );

  expect(sectionNames).toEqual([...new Set(sectionNames)]);
});

describe.each(definitions)('$name', (definition) => {
  const memberIdFields = Object.keys(definition.memberIdFields);

  it('has the fields that its definition relies on', () => {
    const scopeFields = definition.onOrganisationDeletion === 'delete' ? ['orgId'] : [];

    expect(listSchemaFields(definition)).toEqual(expect.arrayContaining([...memberIdFields, ...scopeFields]));
  });

  it('selects documents only by member id fields', () => {
    expect(memberIdFields).toEqual(expect.arrayContaining(listPolicyFields(definition)));
  });
});
