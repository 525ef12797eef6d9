import { router } from 'expo-router';

export function goBack(): void {
  // A page opened by a link has nothing behind it.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
