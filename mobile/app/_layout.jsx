export { CrashScreen as ErrorBoundary } from '../src/screens/navigation/CrashScreen';
export { RootLayout as default } from '../src/screens/navigation/RootLayout';

// Puts the tabs under a screen that a deep link opens, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
