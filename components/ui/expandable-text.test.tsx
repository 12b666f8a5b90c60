import { fireEvent, render, screen } from '@testing-library/react-native';

import { ExpandableText } from './expandable-text';

const MULTILINE_TEXT = `Well${'\n'.repeat(300)}done`;

it.each([
  ['many line breaks', MULTILINE_TEXT],
  ['many characters', `Well ${'x'.repeat(500)} done`],
])('collapses text with %s', (_description, text) => {
  render(<ExpandableText text={text} />);

  expect(screen.getByText(/^Well/).props.numberOfLines).toBe(6);
});

it('shows the whole text after Read more', () => {
  render(<ExpandableText text={MULTILINE_TEXT} />);

  fireEvent.press(screen.getByText('Read more'));

  expect(screen.getByText(/^Well/).props.numberOfLines).toBeUndefined();
});

it('offers no button for a short text', () => {
  render(<ExpandableText text={'Well\ndone'} />);

  expect(screen.queryByText('Read more')).toBeNull();
});
