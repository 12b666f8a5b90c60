import { applyOrganisationChange } from './apply-organisation-change';
import { MAX_VALUE_TAG_COUNT } from './value-tags';

function addValueTag(valueTags: string[], valueTag: string) {
  return applyOrganisationChange(valueTags, { kind: 'add_value_tag', valueTag }).valueTags;
}

function createValueTags(count: number) {
  return Array.from({ length: count }, (_, index) => `Value ${index}`);
}

it('treats a repeated addition as a success', () => {
  expect(addValueTag(['Craft'], 'Craft')).toEqual(['Craft']);
});

it('refuses another spelling of a value tag', () => {
  expect(() => addValueTag(['Élan'], 'elan')).toThrow(
    expect.objectContaining({ reasonCode: 'value_tag_duplicate' }),
  );
});

it('adds the last value tag that fits', () => {
  expect(addValueTag(createValueTags(MAX_VALUE_TAG_COUNT - 1), 'Craft')).toHaveLength(MAX_VALUE_TAG_COUNT);
});

it('refuses a value tag past the limit', () => {
  expect(() => addValueTag(createValueTags(MAX_VALUE_TAG_COUNT), 'Craft')).toThrow(
    expect.objectContaining({ reasonCode: 'value_tag_limit' }),
  );
});

it('removes only the named value tag', () => {
  expect(applyOrganisationChange(['Craft', 'Grit'], { kind: 'remove_value_tag', valueTag: 'Craft' })).toEqual(
    {
      valueTags: ['Grit'],
    },
  );
});
