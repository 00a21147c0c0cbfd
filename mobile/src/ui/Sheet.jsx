import X from 'lucide-react-native/icons/x';
import { Animated, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from './Button';
import { IconTile } from './Icon';
import { layoutStyles, Row } from './Layout';
import { ListRow } from './ListRow';
import { InlineMessage } from './Message';
import { useMovement } from './motion';
import { Overlay } from './Overlay';
import { useBottomInset } from './Screen';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, spacing } from './tokens';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const ENTRY_OFFSET = 240;

/**
 * A bottom sheet, open for as long as it is mounted. With `isFullHeight` it does not scroll, so
 * `children` can be a `List`.
 */
export function Sheet({ title, onClose, footer, isFullHeight = false, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const focusedInputProps = useFocusedInputScroll();
  const translateY = useMovement(0, { fromValue: ENTRY_OFFSET });
  return (
    <Overlay label={title} hasScrim onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeightSheet,
            { paddingBottom: bottomInset, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <Row gap="sm" style={styles.header}>
            <Text variant="title" role="heading" numberOfLines={2} style={layoutStyles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
          </Row>
          {isFullHeight ? (
            <View style={styles.fullHeightBody}>{children}</View>
          ) : (
            <ScrollView
              {...focusedInputProps}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'destructive',
  isBusy,
  errorText,
  onConfirm,
  onClose,
}) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <InlineMessage text={errorText} />
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outlined" onPress={onClose} />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}

/** A menu of `{label, description, icon, tone, onPress}`. Falsy entries are skipped. */
export function ActionSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(({ label, description, icon, tone, onPress }) => (
          <ListRow
            key={label}
            leading={<IconTile icon={icon} tone={tone} />}
            title={label}
            titleColor={tone === 'error' ? 'error' : undefined}
            subtitle={description}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeightSheet: { height: '90%' },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.fieldBorder,
  },
  header: { paddingLeft: spacing.lg, paddingRight: 6, paddingVertical: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  fullHeightBody: { flex: 1, backgroundColor: colors.background },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
}));
