import { useIsFocused } from 'expo-router';

import { useDependencies } from '../../context';
import { useReadingTheme } from '../../queries/entitlements';
import { Screen, ThemeProvider } from '../../ui';

function KeepAwake() {
  const { useKeepAwake } = useDependencies().services;
  useKeepAwake();
  return null;
}

/**
 * The root of both readers: it applies the reading theme, and keeps the display on. A sheet's
 * keyboard does not resize it, because a resize moves the PDF view to another page.
 */
export function ReaderFrame({ children }) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider themeName={useReadingTheme()}>
      <Screen isKeyboardAvoiding={false}>{children}</Screen>
      {isFocused && <KeepAwake />}
    </ThemeProvider>
  );
}
