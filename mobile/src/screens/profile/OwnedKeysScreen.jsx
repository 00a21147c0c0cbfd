import KeyRound from 'lucide-react-native/icons/key-round';

import { OwnedKeyRow } from './OwnedKeyRow';
import { useKeyEntitlements } from '../../queries/entitlements';
import { Button, EmptyState, List, openTab, Screen, TopBar } from '../../ui';

export function OwnedKeysScreen() {
  return (
    <Screen>
      <TopBar title="Your official keys" />
      <List
        items={useKeyEntitlements()}
        renderItem={(entitlement) => <OwnedKeyRow entitlement={entitlement} />}
        emptyState={
          <EmptyState
            icon={KeyRound}
            tone="officialKey"
            title="No keys yet"
            message="Each official key you buy shows here."
          >
            <Button label="Find a past question" onPress={() => openTab('/search')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
