import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { getErrorText } from '../../lib/errorText';
import { useCloseRequest, useFulfilRequest } from '../../queries/requests';
import { Button, Column, ConfirmSheet, InlineMessage, Text } from '../../ui';

function CloseRequestSheet({ requestId, onClose }) {
  const closeMutation = useCloseRequest();
  return (
    <ConfirmSheet
      title="Close this request?"
      message="Everyone can still read it, but nobody can reply. It can't be reopened."
      confirmLabel="Yes, close it"
      confirmVariant="primary"
      isBusy={closeMutation.isPending}
      errorText={getErrorText(closeMutation.error)}
      onConfirm={() => closeMutation.mutate(requestId, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** What the author can do with a request that is not closed. */
export function AuthorActions({ request: { id, state, canFulfil } }) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const fulfilMutation = useFulfilRequest();
  return (
    <Column gap="sm">
      {canFulfil && (
        <Button
          label="Mark as fulfilled"
          icon={CircleCheck}
          isBusy={fulfilMutation.isPending}
          onPress={() => fulfilMutation.mutate(id)}
        />
      )}
      {state === 'open' && !canFulfil && (
        <Text variant="small">
          Once a reply links a material, you can mark this fulfilled. It closes by itself after 60
          days.
        </Text>
      )}
      <InlineMessage text={getErrorText(fulfilMutation.error)} />
      <Button
        label="Close request"
        variant="outlined"
        size="small"
        onPress={() => setIsConfirmingClose(true)}
      />
      {isConfirmingClose && (
        <CloseRequestSheet requestId={id} onClose={() => setIsConfirmingClose(false)} />
      )}
    </Column>
  );
}
