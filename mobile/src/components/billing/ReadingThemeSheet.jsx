import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../context';
import { getPaywallHref } from '../../lib/routes';
import { useIsSubscriber, useReadingTheme } from '../../queries/entitlements';
import {
  Button,
  Icon,
  radii,
  Row,
  Sheet,
  spacing,
  Text,
  ThemeProvider,
  themes,
  Touchable,
  useTheme,
} from '../../ui';

const THEME_LABELS = { light: 'Light', sepia: 'Sepia', dark: 'Dark' };

function ThemeOption({ themeName, isChecked, isLocked, onPress }) {
  const { colors } = useTheme();
  const label = THEME_LABELS[themeName];
  const colorStyle = {
    backgroundColor: themes[themeName].colors.surface,
    borderColor: isChecked ? colors.primary : colors.border,
  };
  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? `${label}, needs Pastwise Plus` : label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, colorStyle]}
    >
      <ThemeProvider themeName={themeName}>
        <Text variant="display" allowFontScaling={false}>
          Aa
        </Text>
        <Row gap="xs" justify="center" isWrapping>
          {isLocked && <Icon icon={Lock} size={14} />}
          {isChecked && <Icon icon={CircleCheck} size={14} color="primary" />}
          <Text variant="smallStrong">{label}</Text>
        </Row>
      </ThemeProvider>
    </Touchable>
  );
}

export function ReadingThemeSheet({ onClose }) {
  const isSubscriber = useIsSubscriber();
  const currentThemeName = useReadingTheme();
  const updatePrefs = useAppStore('prefs', (state) => state.updatePrefs);

  function openPaywall() {
    onClose();
    router.navigate(getPaywallHref('subscription'));
  }

  return (
    <Sheet
      title="Reading theme"
      onClose={onClose}
      footer={!isSubscriber && <Button label="See Pastwise Plus" onPress={openPaywall} />}
    >
      <Row gap="sm" role="radiogroup" aria-label="Theme" style={styles.options}>
        {Object.keys(THEME_LABELS).map((themeName) => {
          const isLocked = themeName !== 'light' && !isSubscriber;
          return (
            <ThemeOption
              key={themeName}
              themeName={themeName}
              isChecked={themeName === currentThemeName}
              isLocked={isLocked}
              onPress={isLocked ? openPaywall : () => updatePrefs({ theme: themeName })}
            />
          );
        })}
      </Row>
      {!isSubscriber && (
        <Text color="muted">
          Sepia and dark are easier on your eyes at night. They come with Pastwise Plus.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch', paddingBottom: spacing.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
