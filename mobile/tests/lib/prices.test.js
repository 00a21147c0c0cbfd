import { parsePriceNaira } from '../../src/lib/prices';

describe('parsePriceNaira', () => {
  it.each(['1500', ' 1,500 ', '₦1,500', 'N1500', '1500.00'])('parses %j as 1500', (text) => {
    expect(parsePriceNaira(text)).toBe(1500);
  });

  it.each(['', '0', '-5', '1.500', '499.99', '15,00', '1e3', '1000001'])('rejects %j', (text) => {
    expect(parsePriceNaira(text)).toBeNull();
  });
});
