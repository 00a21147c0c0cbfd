import { useIsFocused } from 'expo-router';

import { useDependencies } from '../../context';
import { useReadingTheme } from '../../queries/entitlements';
import { Screen, ThemeProvider } from '../../ui';

function KeepAwake() {
  const { useKeepAwake } = useDependencies().services;
  useKeepAwake();
  return null;
}

/** The root of both readers: it applies the reading theme, and keeps the display on. */
export function ReaderFrame({ children }) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider themeName={useReadingTheme()}>
      <Screen>{children}</Screen>
      {isFocused && <KeepAwake />}
    </ThemeProvider>
  );
}
