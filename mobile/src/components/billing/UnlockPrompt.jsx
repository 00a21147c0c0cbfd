import KeyRound from 'lucide-react-native/icons/key-round';
import { ScrollView, StyleSheet, View } from 'react-native';

import { UnlockKeyButton } from './UnlockKeyButton';
import { useSubscriptionCheck } from './useSubscriptionCheck';
import { useCurrentUser } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { useDocument } from '../../queries/documents';
import { useKeyAccess } from '../../queries/entitlements';
import { Button, EmptyState, IconTile, InlineMessage, spacing } from '../../ui';

function PromptLayout(emptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <IconTile icon={KeyRound} tone="officialKey" size={48} />
      <View style={styles.content}>
        <EmptyState {...emptyStateProps} isCompact />
      </View>
    </ScrollView>
  );
}

function VerificationPrompt({ onRetry }) {
  const { message, errorText, buttonProps } = useSubscriptionCheck(onRetry);
  return (
    <PromptLayout title="Confirm your access" message={message}>
      <InlineMessage text={errorText} />
      <Button {...buttonProps} />
    </PromptLayout>
  );
}

/**
 * Fills the pane of a key that cannot be read. A student who paid is asked to confirm instead of
 * paying again, and the optional `onRetry` runs after that check.
 */
export function UnlockPrompt({ answerKeyId, onRetry }) {
  const { data: answerKey, error } = useDocument({ kind: 'key', id: answerKeyId });
  const hasPaid = useKeyAccess(answerKeyId) !== 'locked';
  // Without a token, a buyer's taken-down key is also 404.
  const needsSignIn = useCurrentUser() === null && hasPaid;
  if (error?.status === 404 && !needsSignIn) {
    return <PromptLayout title="No longer on sale" message={getErrorText(error)} />;
  }
  if (hasPaid) {
    return <VerificationPrompt onRetry={onRetry} />;
  }
  return (
    <PromptLayout
      title="Unlock the official key"
      message="Check your answers against the university's own marking scheme."
    >
      <UnlockKeyButton answerKeyId={answerKeyId} productId={answerKey?.productId} />
    </PromptLayout>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  content: { width: '100%', maxWidth: 304 },
});
