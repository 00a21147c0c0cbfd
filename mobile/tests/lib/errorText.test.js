import { getErrorText } from '../../src/lib/errorText';

it('never shows the technical message of an unknown error', () => {
  expect(getErrorText(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Try again.',
  );
});
