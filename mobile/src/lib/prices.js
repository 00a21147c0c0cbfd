import { MAX_PRICE_NAIRA } from './formLimits';

const PRICE_PATTERN = /^[₦N]?\s*(\d+|\d{1,3}(?:,\d{3})+)(?:\.00)?$/i;

/** Parses "1500" or "₦1,500.00". Returns null unless it is a whole amount within the limits. */
export function parsePriceNaira(text) {
  const digits = text.trim().match(PRICE_PATTERN)?.[1].replaceAll(',', '');
  const amount = Number(digits);
  return amount >= 1 && amount <= MAX_PRICE_NAIRA ? amount : null;
}
