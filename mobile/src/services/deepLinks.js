import * as Linking from 'expo-linking';

/** Opens the route `href` through the app's URL scheme. */
export async function openDeepLink(href) {
  await Linking.openURL(Linking.createURL(href));
}
