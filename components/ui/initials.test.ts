import { getInitials } from '@/components/ui/initials';

it.each([
  ['Ada King Lovelace', 'AL'],
  ['  cher ', 'C'],
  ['🎉 Émile 🎉Zola', 'ÉZ'],
  ['𠮷田 花子', '𠮷花'],
  ['👩‍💻', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
