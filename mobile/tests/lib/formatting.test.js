import { formatAge, formatDate, formatDay } from '../../src/lib/dates';
import { getErrorText } from '../../src/lib/errorText';
import { formatBytes, formatNaira } from '../../src/lib/format';
import { splitSnippet } from '../../src/lib/highlights';
import { buildHref } from '../../src/lib/routes';
import { listSessionYears } from '../../src/lib/sessionYears';
import { getInitials } from '../../src/lib/text';

it.each([
  [1, '1\u00a0KB'],
  [421_888, '412\u00a0KB'],
  [1_048_000, '1\u00a0MB'],
  [1_677_722, '1.6\u00a0MB'],
  [2_147_483_648, '2\u00a0GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatBytes(sizeBytes)).toBe(expectedText);
});

it('groups the digits of a price', () => {
  expect(formatNaira(1500)).toBe('₦1,500');
});

it.each([
  ['2026-12-22T22:59:00Z', '22 Dec 2026'],
  ['2026-12-22T23:00:00Z', '23 Dec 2026'],
])('formats %s as the West Africa date %s', (time, expectedText) => {
  expect(formatDate(time)).toBe(expectedText);
});

it.each([
  ['2027-01-07T23:00:00Z', 'Today'],
  ['2027-01-07T22:59:00Z', 'Yesterday'],
  ['2027-01-06T12:00:00Z', '6 Jan 2027'],
])('formats the day of %s as %s', (time, expectedText) => {
  expect(formatDay(time)).toBe(expectedText);
});

it.each([
  ['2027-01-08T18:05:00Z', 'just now'],
  ['2027-01-08T17:40:00Z', '20 min ago'],
  ['2027-01-08T15:00:00Z', '3 h ago'],
  ['2027-01-07T10:00:00Z', 'yesterday'],
  ['2027-01-05T10:00:00Z', '5 Jan 2027'],
])('formats the age of %s as %s', (time, expectedText) => {
  expect(formatAge(time)).toBe(expectedText);
});

it.each([
  ['2027-08-31T12:00:00Z', ['2026/2027', '2025/2026']],
  ['2027-09-01T12:00:00Z', ['2027/2028', '2026/2027']],
])('lists the sessions on %s', (time, expectedSessionYears) => {
  jest.setSystemTime(new Date(time));

  expect(listSessionYears(2)).toEqual(expectedSessionYears);
});

it.each([
  ['Amaka Obi', 'AO'],
  ['  tunde ', 'T'],
  ['Ọlá Adé Ṣínà', 'ỌA'],
])('gives %j the initials %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('counts highlight offsets in code points', () => {
  expect(splitSnippet({ snippet: '𝑥 tree.', highlights: [{ start: 2, end: 6 }] })).toEqual([
    { text: '𝑥 ', isHighlighted: false },
    { text: 'tree', isHighlighted: true },
    { text: '.', isHighlighted: false },
  ]);
});

it('encodes route parameters and omits empty ones', () => {
  expect(buildHref('/requests/new', { body: 'a&b=c', type: null })).toBe(
    '/requests/new?body=a%26b%3Dc',
  );
});

it('never shows the technical message of an unknown error', () => {
  expect(getErrorText(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Try again.',
  );
});
