import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isOwnedPurchase } from './fakes/billing';
import { SUBSCRIPTION_PRODUCT_ID } from '../mobile/src/lib/billing';
import {
  InlineMessage,
  layoutStyles,
  LinkButton,
  Radio,
  Row,
  Text,
  Toggle,
} from '../mobile/src/ui';

const OUTCOME_LABELS = {
  success: 'Success',
  pending: 'Pending',
  cancelled: 'Cancelled',
  error: 'Error',
};
const ACTION_LABELS = { complete: 'Complete', expire: 'Expire', refund: 'Refund' };

function PurchaseRow({ purchase, onChange }) {
  const isSubscription = purchase.productId === SUBSCRIPTION_PRODUCT_ID;
  const name = isSubscription ? 'Plus' : `Key ${purchase.productId.slice(-4)}`;
  const activeActions = isSubscription ? ['expire', 'refund'] : ['refund'];
  const actions = purchase.state === 'pending' ? ['complete', 'refund'] : activeActions;
  return (
    <Row gap="md">
      <Text variant="small" style={layoutStyles.fill}>
        {`${name} · ${purchase.state}`}
      </Text>
      {actions.map((action) => (
        <LinkButton
          key={action}
          label={ACTION_LABELS[action]}
          aria-label={`${ACTION_LABELS[action]} ${name}`}
          onPress={() => onChange(purchase, action)}
        />
      ))}
    </Row>
  );
}

/** As with a real store, the app sees a change at its next launch or return to the foreground. */
export function BillingControls({ services }) {
  const { stateStore, loadState, updateState, changePurchase } = services.billing.controls;
  const { outcome, isAvailable, hasKeyProducts, purchases } = useStore(stateStore);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    loadState();
  }, [loadState]);

  function submitChange(purchase, action) {
    setErrorMessage(null);
    changePurchase(purchase, action).catch((error) => setErrorMessage(error.message));
  }

  return (
    <ScrollView style={styles.container}>
      <Text variant="smallStrong">Next purchase</Text>
      <Row isWrapping>
        {Object.entries(OUTCOME_LABELS).map(([value, label]) => (
          <View key={value} style={styles.outcome}>
            <Radio
              label={label}
              isChecked={value === outcome}
              onPress={() => updateState({ outcome: value })}
            />
          </View>
        ))}
      </Row>
      <Toggle
        label="Store available"
        isChecked={isAvailable}
        onChange={(value) => updateState({ isAvailable: value })}
      />
      <Toggle
        label="Store has key products"
        isChecked={hasKeyProducts}
        onChange={(value) => updateState({ hasKeyProducts: value })}
      />
      <InlineMessage text={errorMessage} />
      {purchases.filter(isOwnedPurchase).map((purchase) => (
        <PurchaseRow key={purchase.id} purchase={purchase} onChange={submitChange} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { maxHeight: 320 }, outcome: { width: '50%' } });
