import { feedbackInputSchema } from '@/domain/feedback/feedback';
import { recognitionInputSchema } from '@/domain/recognition/recognition';

import { createDemoCompany } from './create-company';

const { organisation, members, feedback, recognition } = createDemoCompany();

describe('createDemoCompany', () => {
  it('refers only to seeded members', () => {
    const referencedIds = [
      ...members.flatMap(({ managerId }) => managerId ?? []),
      ...feedback.flatMap(({ fromId, toId }) => [fromId, toId]),
      ...recognition.flatMap(({ fromId, recipientIds }) => [fromId, ...recipientIds]),
    ];

    expect(members.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
  });

  it('holds only feedback that the form would accept', () => {
    expect(feedback.filter((item) => !feedbackInputSchema.safeParse(item).success)).toEqual([]);
  });

  it('holds only recognition that the form would accept', () => {
    expect(recognition.filter((item) => !recognitionInputSchema.safeParse(item).success)).toEqual([]);
  });

  it('uses only the organisation’s value tags', () => {
    const usedTags = recognition.flatMap(({ valueTag }) => valueTag ?? []);

    expect(organisation.valueTags).toEqual(expect.arrayContaining(usedTags));
  });
});
