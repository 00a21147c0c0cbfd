import { router } from 'expo-router';
import { Platform, StyleSheet } from 'react-native';

import { STORE_NAMES } from '../../lib/billing';
import { getErrorText } from '../../lib/errorText';
import { Button, InlineMessage, LinkButton, Row, spacing, Text } from '../../ui';

const STORE_NAME = Platform.OS === 'ios' ? STORE_NAMES.app_store : STORE_NAMES.google_play;
const TERMS_BY_OPTION = {
  key: `One payment through ${STORE_NAME}.\nReading this key needs a connection.`,
  subscription: `Renews monthly until you cancel in ${STORE_NAME}.\nReading and searching stay free without it.`,
};

export function PurchaseButton({ option, price, purchase, isDisabled, onPress }) {
  return (
    <>
      <InlineMessage text={getErrorText(purchase.error)} />
      {purchase.data === 'cancelled' && (
        <InlineMessage tone="muted" text="Purchase cancelled. You weren't charged." />
      )}
      <Button
        label={option === 'key' ? `Buy this key for ${price}` : `Subscribe for ${price} a month`}
        size="large"
        isBusy={purchase.isPending}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </>
  );
}

/** The terms and links that both stores require beside the purchase button. */
export function OfferTerms({ option, restoration }) {
  return (
    <>
      <Text variant="small" align="center">
        {TERMS_BY_OPTION[option]}
      </Text>
      <InlineMessage {...restoration.message} />
      <Row justify="center" isWrapping style={styles.links}>
        <LinkButton
          label={restoration.isBusy ? 'Restoring…' : 'Restore purchases'}
          isDisabled={restoration.isDisabled}
          onPress={restoration.startRestore}
        />
        <LinkButton label="Terms" onPress={() => router.navigate('/legal/terms')} />
        <LinkButton label="Privacy" onPress={() => router.navigate('/legal/privacy')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.lg, marginVertical: -spacing.sm },
});
