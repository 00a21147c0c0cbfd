import KeyRound from 'lucide-react-native/icons/key-round';
import { ScrollView, StyleSheet } from 'react-native';

import { UnlockKeyButton } from './UnlockKeyButton';
import { useSubscriptionCheck } from './useSubscriptionCheck';
import { useDocument } from '../queries/documents';
import { useKeyAccess } from '../queries/entitlements';
import { Button, Column, IconTile, InlineMessage, spacing, Text } from '../ui';

function PromptLayout({ title, message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <IconTile icon={KeyRound} tone="officialKey" size={44} />
      <Column gap="xs" style={styles.content}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text variant="small" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.content}>
        {children}
      </Column>
    </ScrollView>
  );
}

function PurchasePrompt({ answerKeyId }) {
  const { data: answerKey } = useDocument({ kind: 'key', id: answerKeyId });
  return (
    <PromptLayout
      title="Unlock the official key"
      message="Check your answers against the university's own marking scheme."
    >
      <UnlockKeyButton answerKeyId={answerKeyId} productId={answerKey?.productId} />
    </PromptLayout>
  );
}

function VerificationPrompt() {
  const { message, errorText, buttonProps } = useSubscriptionCheck();
  return (
    <PromptLayout title="Confirm your access" message={message}>
      <InlineMessage text={errorText} />
      <Button {...buttonProps} />
    </PromptLayout>
  );
}

/** Fills the pane of a key that cannot be read. A student who paid is never asked to pay again. */
export function UnlockPrompt({ answerKeyId }) {
  const isLocked = useKeyAccess(answerKeyId) === 'locked';
  return isLocked ? <PurchasePrompt answerKeyId={answerKeyId} /> : <VerificationPrompt />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { width: '100%', maxWidth: 288 },
});
