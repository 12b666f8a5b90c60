import { createUnknownMember, type DirectoryMember } from '@/domain/directory/directory-member';

import { findFeedbackPair, wouldDiscloseFeedback } from './feedback-pair';
import { createPair } from './pair';

function createMember(id: string, managerId: string | null = null): DirectoryMember {
  return { ...createUnknownMember(id), status: 'active', managerId };
}

const members = {
  manager: createMember('manager'),
  report: createMember('report', 'manager'),
  colleague: createMember('colleague'),
};

it.each([
  ['report', 'colleague', 'report', 'manager_report'],
  ['manager', 'colleague', 'report', 'manager_report'],
  ['manager', 'report', 'manager', 'manager_report'],
  ['colleague', 'colleague', 'report', undefined],
  ['report', 'report', 'colleague', undefined],
] as const)('for %s, feedback from %s to %s concerns pair %s', (viewerId, fromId, toId, expectedPairId) => {
  const feedback = { fromId, toId, visibility: 'recipient_manager' } as const;

  expect(findFeedbackPair(feedback, members[viewerId], new Map(Object.entries(members)))?.id).toBe(
    expectedPairId,
  );
});

it.each([
  ['colleague', 'recipient', true],
  ['colleague', 'recipient_manager', false],
  ['manager', 'recipient', false],
] as const)('revealsFeedback from %s with visibility %s is %s', (fromId, visibility, expected) => {
  expect(
    wouldDiscloseFeedback({ fromId, toId: 'report', visibility }, createPair('manager', 'report'), 'report'),
  ).toBe(expected);
});
