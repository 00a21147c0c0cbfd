import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Capture stays blocked until every `tag` that was passed to `preventCapture` is allowed again. */
export const screenCapture = {
  preventCapture: (tag) => preventScreenCaptureAsync(tag),
  allowCapture: (tag) => allowScreenCaptureAsync(tag),
};
