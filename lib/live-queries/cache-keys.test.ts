import {
  createAdminCacheKey,
  createManagerCacheKey,
  createMemberCacheKey,
  createReportCacheKey,
  formatCacheKey,
  isCacheEntryAccessible,
} from './cache-keys';

const membersById = new Map([
  ['ravi', { managerId: 'maya' }],
  ['lena', { managerId: 'omar' }],
]);

it.each([
  [createMemberCacheKey('feed'), 'employee', true],
  [createManagerCacheKey('analytics'), 'employee', false],
  [createManagerCacheKey('analytics'), 'manager', true],
  [createManagerCacheKey('analytics'), 'admin', true],
  [createAdminCacheKey('audit'), 'manager', false],
  [createAdminCacheKey('audit'), 'admin', true],
  [createReportCacheKey('ravi', 'feedback'), 'manager', true],
  [createReportCacheKey('lena', 'feedback'), 'admin', false],
])('resolves %j for role %s to %s', (cacheKey, role, expected) => {
  expect(isCacheEntryAccessible(formatCacheKey(cacheKey), { id: 'maya', role }, membersById)).toBe(expected);
});

it('denies an entry whose name states no role', () => {
  expect(isCacheEntryAccessible('goals/ravi', { id: 'maya', role: 'admin' }, membersById)).toBe(false);
});
