import { StyleSheet } from 'react-native';

import { IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from './tokens';

/**
 * An icon, a heading and one sentence. `children` are the buttons that say what to do next.
 * `isCompact` fits half of a small screen.
 */
export function EmptyState({ icon, tone, title, message, isCompact = false, children }) {
  return (
    <Column gap={isCompact ? 'sm' : 'lg'} style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && <IconTile icon={icon} tone={tone} size={64} />}
      <Column gap="xs" style={styles.content}>
        <Text variant={isCompact ? 'heading' : 'title'} role="heading" align="center">
          {title}
        </Text>
        <Text variant={isCompact ? 'small' : 'body'} color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingVertical: 0 },
  content: { maxWidth: 320, alignSelf: 'center', width: '100%' },
  actions: { width: '100%', maxWidth: 260, marginTop: spacing.xs },
});
