import { formatAge, formatDate, formatDay } from '../../src/lib/dates';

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
