import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { getManageSubscriptionUrl } from '../../lib/billing';

/** Opens the page where `store` lets the student cancel or change the subscription. */
export function openSubscriptionSettings(store) {
  return Linking.openURL(getManageSubscriptionUrl(store, Constants.expoConfig?.android?.package));
}
