import { ModeratorGate } from '../../components/ModeratorGate';
import { useCurrentUser } from '../../context';
import { Screen, TopBar } from '../../ui';

/** The root of a moderation route. `children` hold the `TopBar`, and mount only for a moderator. */
export function ModerationScreen({ children }) {
  const isModerator = useCurrentUser()?.role === 'moderator';
  return (
    <Screen>
      {!isModerator && <TopBar title="Moderation" />}
      <ModeratorGate>{children}</ModeratorGate>
    </Screen>
  );
}
