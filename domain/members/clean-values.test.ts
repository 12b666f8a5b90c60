import { cleanAddress, cleanName, createDepartmentMatcher } from './clean-values';
import { invitationSchema } from './invitations';

it.each([
  ['Reid, Omar', 'Omar Reid'],
  ['van der Berg, Anna Maria', 'Anna Maria van der Berg'],
  ['Lee, Sam, Jr.', 'Sam Lee Jr.'],
  ['Dana Keller (1001)', 'Dana Keller'],
  ['Keller, Dana (1001) [On leave]', 'Dana Keller'],
  [' Aoife\u00a0 O’Neill\u200b', "Aoife O'Neill"],
])('cleans the name %j to %j', (text, expected) => {
  expect(cleanName(text)).toBe(expected);
});

it.each(['Sam Lee, PhD', 'Robert (Bob) Ames', '=SUM(A1,B1)', '田中太郎'])('keeps the name %j', (name) => {
  expect(cleanName(name)).toBe(name);
});

it.each([
  ' Ada.O’Neill@Example.com ',
  "mailto:ada.o'neill@example.com",
  "<ada.o'neill@example.com>",
  `"O'Neill, Ada" <MAILTO:ada.o'neill@example.com>`,
])('cleans the address %j', (text) => {
  expect(cleanAddress(text)).toBe("ada.o'neill@example.com");
});

it('keeps both of two addresses, so that validation refuses them', () => {
  expect(cleanAddress('<a@example.com> <b@example.com>')).toBe('<a@example.com> <b@example.com>');
});

it('prefers the existing spelling of a department', () => {
  expect(createDepartmentMatcher(['SALES'], ['Sales'])('Sales')).toBe('SALES');
});

it('prefers mixed case among the spellings of a new department', () => {
  expect(createDepartmentMatcher([], ['SALES', 'sales', 'sales', 'Sales'])('sales')).toBe('Sales');
});

it('cleans a single invitation as it cleans an imported row', () => {
  expect(
    invitationSchema.parse({ email: 'Omar <mailto:Omar@example.com>', name: 'Reid, Omar (1002)' }),
  ).toEqual({
    email: 'omar@example.com',
    name: 'Omar Reid',
  });
});
