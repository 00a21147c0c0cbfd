import { ReasonSheet } from './ReasonSheet';

/**
 * Asks a moderator for the reason of `action`, and sends it through `decision`, a `useDecision`
 * mutation. It closes once the item is decided, whether by this moderator or by another.
 */
export function DecisionSheet({ itemId, prompt, action, decision, onClose }) {
  function closeIfDecided(_, error) {
    if (!error || error.code === 'already_decided') {
      onClose();
    }
  }

  return (
    <ReasonSheet
      {...prompt}
      draftName={`${action}:${itemId}`}
      mutation={decision}
      variables={{ action }}
      onSettled={closeIfDecided}
      onClose={onClose}
    />
  );
}
