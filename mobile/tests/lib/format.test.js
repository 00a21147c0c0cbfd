import { formatBytes, formatNaira } from '../../src/lib/format';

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
