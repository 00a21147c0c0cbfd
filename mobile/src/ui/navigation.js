import { router } from 'expo-router';

/** Returns to the previous screen, or to Home when a deep link opened this one. */
export function goBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Shows a tab, closing the screens above the tabs instead of stacking a second copy of them. */
export function openTab(href) {
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}

/** Shows Home and clears the history, so that Back does not return to a finished flow. */
export function goHome() {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace('/');
}
