import { buildHref } from '../../src/lib/routes';

describe('buildHref', () => {
  it('percent-encodes a parameter', () => {
    expect(buildHref('/requests/new', { body: 'a&b=c' })).toBe('/requests/new?body=a%26b%3Dc');
  });

  it.each([null, undefined])('omits a parameter that is %s', (type) => {
    expect(buildHref('/requests/new', { type })).toBe('/requests/new');
  });
});
