import { fieldOverrides } from '@/firestore.indexes.json';

// The emulator applies no TTL policy, and without one the addresses in these documents are kept for ever.
it.each(['mailCounts', 'signInRateLimits', 'signInRequests', 'signInTokens'])(
  'declares a TTL policy for %s',
  (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  },
);
