import { mergePrivateNoteBodies } from './private-note';

it('takes the remote body when the local one is unchanged', () => {
  expect(mergePrivateNoteBodies('Old', 'Old', 'New')).toBe('New');
});

it('honours a local deletion when the remote body is unchanged', () => {
  expect(mergePrivateNoteBodies('Old', '', 'Old')).toBe('');
});

it('keeps both texts without repeating their common lines', () => {
  expect(mergePrivateNoteBodies('Common', 'Common\nLocal', 'Common\nRemote')).toBe('Common\nLocal\n\nRemote');
});

it('adds nothing when merged again', () => {
  const merged = mergePrivateNoteBodies('', 'Local', 'Remote');

  expect(mergePrivateNoteBodies('', merged, 'Remote')).toBe(merged);
});
