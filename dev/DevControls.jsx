import Wrench from 'lucide-react-native/icons/wrench';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { BillingControls } from './BillingControls';
import {
  Card,
  Icon,
  LinkButton,
  SectionHeader,
  shadows,
  themes,
  Toggle,
  Touchable,
} from '../mobile/src/ui';

function OfflineToggle({ network }) {
  const isOnline = useSyncExternalStore(network.subscribe, network.getIsOnline);
  return (
    <Toggle
      label="Offline"
      isChecked={!isOnline}
      onChange={(isOffline) => network.setIsOnline(!isOffline)}
    />
  );
}

/** Controls the fakes. It renders beside `AppRoot`, collapsed to a handle at the screen's edge. */
export function DevControls({ services }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View testID="dev-controls" style={styles.anchor}>
      {isExpanded ? (
        <Card style={styles.panel}>
          <SectionHeader
            title="Dev controls"
            action={<LinkButton label="Hide" onPress={() => setIsExpanded(false)} />}
          />
          {services.network.setIsOnline && <OfflineToggle network={services.network} />}
          <BillingControls services={services} />
        </Card>
      ) : (
        <Touchable
          aria-label="Dev controls"
          onPress={() => setIsExpanded(true)}
          style={styles.handle}
        >
          <Icon icon={Wrench} size={10} color="onPrimary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: '22%', right: 0 },
  panel: { width: 280, boxShadow: shadows.floating },
  handle: {
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: themes.light.colors.scrim,
  },
});
