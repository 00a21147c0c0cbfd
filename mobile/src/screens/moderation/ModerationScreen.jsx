import { ModeratorGate } from '../../components/Gates';
import { useIsModerator } from '../../context';
import { Screen, TopBar } from '../../ui';

/** The root of a moderation route. `children` hold the `TopBar`, and mount only for a moderator. */
export function ModerationScreen({ children }) {
  const isModerator = useIsModerator();
  return (
    <Screen>
      {!isModerator && <TopBar title="Moderation" />}
      <ModeratorGate>{children}</ModeratorGate>
    </Screen>
  );
}
