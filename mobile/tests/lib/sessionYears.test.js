import { listSessionYears } from '../../src/lib/sessionYears';

it.each([
  ['2027-08-31T12:00:00Z', ['2026/2027', '2025/2026']],
  ['2027-09-01T12:00:00Z', ['2027/2028', '2026/2027']],
])('lists the sessions on %s', (time, expectedSessionYears) => {
  jest.setSystemTime(new Date(time));

  expect(listSessionYears(2)).toEqual(expectedSessionYears);
});
