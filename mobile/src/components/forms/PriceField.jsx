import { FormTextField } from './FormFields';
import { formatNaira } from '../../lib/format';
import { MAX_PRICE_NAIRA } from '../../lib/formLimits';
import { parsePriceNaira } from '../../lib/prices';

const PRICE_RULES = {
  validate: (text) =>
    parsePriceNaira(text) !== null ||
    `Enter a whole amount from ${formatNaira(1)} to ${formatNaira(MAX_PRICE_NAIRA)}.`,
};

/** Edits the form field `priceNaira`, a string for `parsePriceNaira`. */
export function PriceField({ control, hint }) {
  return (
    <FormTextField
      control={control}
      name="priceNaira"
      rules={PRICE_RULES}
      label="Price in naira"
      hint={hint}
      inputMode="numeric"
    />
  );
}
