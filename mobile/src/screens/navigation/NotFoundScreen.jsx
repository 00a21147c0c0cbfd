import Unlink from 'lucide-react-native/icons/unlink';

import { Button, EmptyState, goHome, Screen, ScrollArea } from '../../ui';

export function NotFoundScreen() {
  return (
    <Screen>
      <ScrollArea>
        <EmptyState
          icon={Unlink}
          title="Page not found"
          message="This link doesn't lead anywhere in Pastwise. It may be old or mistyped."
        >
          <Button label="Go to Home" onPress={goHome} />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}
