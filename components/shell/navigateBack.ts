import { router } from 'expo-router';

/** Falls back to Row Home, because a screen opened by a link has nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
