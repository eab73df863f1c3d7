import { useRouter, type Href } from 'expo-router';

/** Returns a function that goes back, or to `fallbackHref` when a deep link left no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return function goBack() {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  };
}
