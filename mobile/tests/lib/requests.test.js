import {
  formatOpenRequestCount,
  formatRequestActivity,
  parseRequestPrefill,
} from '../../src/lib/requests';

describe('formatRequestActivity', () => {
  it.each([
    [0, 0, 'No replies yet'],
    [1, 0, '1\u00a0reply'],
    [0, 1, '1\u00a0solution'],
    [2, 3, '2\u00a0replies · 3\u00a0solutions'],
  ])('formats %i replies and %i solutions as %j', (replyCount, solutionCount, expected) => {
    expect(formatRequestActivity({ replyCount, solutionCount })).toBe(expected);
  });
});

describe('formatOpenRequestCount', () => {
  it.each([
    [null, 'Another student may have it'],
    [1, '1 of your 5 requests is open'],
    [2, '2 of your 5 requests are open'],
  ])('formats a count of %j as %j', (openRequestCount, expected) => {
    expect(formatOpenRequestCount({ openRequestCount, openRequestLimit: 5 })).toBe(expected);
  });
});

describe('parseRequestPrefill', () => {
  it('replaces an unknown type with the default', () => {
    expect(parseRequestPrefill({ type: 'thesis' }).type).toBe('past_question');
  });

  it('truncates the body at a code point boundary', () => {
    expect(parseRequestPrefill({ body: `a${'𝑥'.repeat(600)}` }).body).toBe(`a${'𝑥'.repeat(499)}`);
  });
});
