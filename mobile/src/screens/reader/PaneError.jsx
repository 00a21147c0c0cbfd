import KeyRound from 'lucide-react-native/icons/key-round';
import { ScrollView, StyleSheet } from 'react-native';

import { OpenLimitPrompt } from '../../components/billing/LimitPrompt';
import { UnlockPrompt } from '../../components/billing/UnlockPrompt';
import { ErrorState } from '../../components/QueryStates';
import { isConnectionError, isLimitError } from '../../lib/errors';
import { Button, EmptyState, spacing } from '../../ui';

/** Scrolls a message that is taller than its pane. */
export function PaneMessage({ children }) {
  return <ScrollView contentContainerStyle={styles.message}>{children}</ScrollView>;
}

function ErrorContent({ documentRef, error, isCompact, onRetry }) {
  if (isLimitError(error)) {
    return <OpenLimitPrompt isCompact={isCompact} onQuotaReset={onRetry} />;
  }
  if (documentRef.kind === 'key' && isConnectionError(error)) {
    return (
      <EmptyState
        icon={KeyRound}
        tone="officialKey"
        title="You own this key. Connect to read it"
        message="It opens as soon as you have data or Wi-Fi."
        isCompact={isCompact}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return <ErrorState error={error} isCompact={isCompact} onRetry={onRetry} />;
}

export function PaneError(props) {
  const { documentRef, error, onRetry } = props;
  if (error.code === 'answer_key_locked') {
    return <UnlockPrompt answerKeyId={documentRef.id} onRetry={onRetry} />;
  }
  return (
    <PaneMessage>
      <ErrorContent {...props} />
    </PaneMessage>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1, padding: spacing.md } });
