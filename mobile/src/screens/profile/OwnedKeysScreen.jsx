import KeyRound from 'lucide-react-native/icons/key-round';

import { OwnedKeyRow } from './OwnedKeyRow';
import { useKeyEntitlements } from '../../queries/entitlements';
import { Button, EmptyState, List, openTab, Screen, TopBar } from '../../ui';

export function OwnedKeysScreen() {
  return (
    <Screen>
      <TopBar title="Your answer keys" />
      <List
        items={useKeyEntitlements()}
        renderItem={(entitlement) => <OwnedKeyRow entitlement={entitlement} />}
        emptyState={
          <EmptyState
            icon={KeyRound}
            tone="officialKey"
            title="No keys yet"
            message="Each official answer key you buy appears here."
          >
            <Button label="Find a past question" onPress={() => openTab('/search')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
