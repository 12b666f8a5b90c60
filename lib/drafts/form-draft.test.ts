import { MemberStorage } from '@/lib/storage/member-storage';
import { createMemoryStorage } from '@/tests/support/device/memory-storage';

import { readFormDraft, rebaseDraft, textDraftSchema, writeFormDraft } from './form-draft';

const baseValues = { name: 'Ada', jobTitle: 'Engineer' };
const draft = { values: { ...baseValues, name: 'Ada L' }, baseValues };
const draftKey = { area: 'draft', name: 'value-tag', schema: textDraftSchema } as const;

function openStorage(entries) {
  const disk = { entries, isWriteFailing: false };
  return MemberStorage.open(createMemoryStorage(disk, new AbortController().signal), 'ada');
}

describe('rebaseDraft', () => {
  it('takes an unchanged field from savedValues', () => {
    const { values } = rebaseDraft(draft, { name: 'Ada', jobTitle: 'Director' });

    expect(values).toEqual({ name: 'Ada L', jobTitle: 'Director' });
  });

  it('keeps the starting value of a field that both sides changed', () => {
    expect(rebaseDraft(draft, { ...baseValues, name: 'Augusta' })).toEqual(draft);
  });

  it('drops a change that savedValues already has', () => {
    expect(rebaseDraft(draft, draft.values).baseValues).toEqual(draft.values);
  });
});

describe('readFormDraft', () => {
  it('returns the stored baseValues after a restart', async () => {
    const entries = new Map();
    const textDraft = { values: { text: 'Acme Ltd' }, baseValues: { text: 'Acme' } };
    await writeFormDraft(await openStorage(entries), draftKey, textDraft);

    expect(readFormDraft(await openStorage(entries), draftKey)).toEqual(textDraft);
  });

  it('opens a text draft that is stored as a bare string', async () => {
    const storage = await openStorage(new Map([['peerlight/v1/members/ada/draft/value-tag', '"Grit"']]));

    expect(readFormDraft(storage, draftKey)).toEqual({ values: { text: 'Grit' } });
  });
});
