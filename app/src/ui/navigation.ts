import { router } from 'expo-router';

/** A screen opened from a link or a notification has no history, so it goes home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
