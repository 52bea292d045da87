import { router } from 'expo-router';

/** A screen that a link opened has nothing behind it. */
export function leaveScreen() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
