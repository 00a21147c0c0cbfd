import { getInitials } from '../../src/lib/text';

it.each([
  ['Amaka Obi', 'AO'],
  ['  tunde ', 'T'],
  ['Ọlá Adé Ṣínà', 'ỌA'],
])('abbreviates %j to the initials %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
