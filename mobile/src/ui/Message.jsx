import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';

const SUCCESS_DURATION_MS = 4000;
const ICONS_BY_TONE = { error: CircleAlert, success: CircleCheck };

/** A line beside the control that caused it. It renders nothing without `text`. */
export function InlineMessage({ text, tone = 'error' }) {
  if (!text) {
    return null;
  }
  return (
    <Row gap="sm" style={styles.inlineMessage}>
      <Icon icon={ICONS_BY_TONE[tone] ?? Info} size={17} color={tone} />
      <Text
        role="alert"
        aria-live="polite"
        variant="small"
        color={tone}
        style={layoutStyles.shrink}
      >
        {text}
      </Text>
    </Row>
  );
}

/** A tinted notice about a whole screen or list. `action` is a `LinkButton`. */
export function Banner({ text, tone = 'warning', icon = ICONS_BY_TONE[tone] ?? Info, action }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} size={18} color={tone} />
      <Text role="alert" aria-live="polite" variant="small" color={tone} style={styles.bannerText}>
        {text}
      </Text>
      {action}
    </Row>
  );
}

/** Returns `[text, showSuccess]`. The text clears itself after 4 seconds. */
export function useSuccessMessage() {
  const [message, setMessage] = useState(null);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const timer = setTimeout(() => setMessage(null), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const showSuccess = useCallback((text) => setMessage({ text }), []);
  return [message?.text, showSuccess];
}

const styles = StyleSheet.create({
  inlineMessage: { alignItems: 'flex-start' },
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  bannerText: { flex: 1, paddingVertical: 10 },
});
