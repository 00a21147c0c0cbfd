import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { findNextItem, isAwaitingDecision } from '../../lib/moderation';
import { getReviewHref } from '../../lib/routes';
import { useModerationQueue } from '../../queries/moderation';
import { Button, goBack, InlineMessage, Row, ScreenFooter } from '../../ui';

function NextItemButton({ item }) {
  const { kind } = useLocalSearchParams();
  const { data, isFetching } = useModerationQueue(kind);
  const nextItem = data && findNextItem(data.items, item);
  if (!nextItem && !isFetching) {
    return <Button label="Done" size="large" onPress={goBack} />;
  }
  return (
    <Button
      label="Review next"
      size="large"
      isBusy={isFetching}
      onPress={() => router.replace(getReviewHref(nextItem.id, kind))}
    />
  );
}

/** Returns the `InlineMessage` props that say why the item needs no decision, or null. */
function getOutcome(query, decision, choices) {
  if (decision.isSuccess) {
    const { successText } = choices.find(({ action }) => action === decision.variables.action);
    return { tone: 'success', text: successText };
  }
  if (decision.error?.code === 'already_decided') {
    return { tone: 'warning', text: getErrorText(decision.error) };
  }
  if (query.error?.status === 404) {
    return { tone: 'warning', text: getErrorText(query.error) };
  }
  return isAwaitingDecision(query.data) ? null : { tone: 'muted', text: 'This has been decided.' };
}

/**
 * Shows a button for each of `choices`, which are `{action, label, variant, successText, onPress}`,
 * until the item is decided. `decision` is the item's `useDecision` mutation.
 */
export function DecisionFooter({ query, decision, choices }) {
  const isOnline = useIsOnline();
  const outcome = getOutcome(query, decision, choices);
  if (outcome) {
    return (
      <ScreenFooter>
        <InlineMessage {...outcome} />
        <NextItemButton item={query.data} />
      </ScreenFooter>
    );
  }

  function renderChoice({ action, label, variant, onPress }) {
    const isBusy = decision.isPending && decision.variables.action === action;
    return (
      <Button
        key={action}
        label={label}
        variant={variant}
        size="large"
        isBusy={isBusy}
        isDisabled={!isOnline || (decision.isPending && !isBusy)}
        onPress={onPress}
        style={styles.choice}
      />
    );
  }

  return (
    <ScreenFooter>
      {isOnline ? (
        <InlineMessage text={getErrorText(decision.error)} />
      ) : (
        <InlineMessage tone="warning" text="You're offline. Connect to decide." />
      )}
      <Row gap="sm" isWrapping>
        {choices.map(renderChoice)}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, minWidth: '45%' } });
