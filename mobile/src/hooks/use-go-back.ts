import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to Home when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
