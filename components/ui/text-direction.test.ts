import { isRightToLeft } from '@/components/ui/text-direction';

it.each([
  ['شكرا Sam', true],
  ['🎉 10 תודה', true],
  ['Thanks سامي', false],
  ['', false],
])('takes the direction of "%s" from its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
