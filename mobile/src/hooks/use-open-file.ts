import { useRouter } from 'expo-router';

export function useOpenFile(): (fileKey: string, title: string) => void {
  const router = useRouter();
  return (fileKey, title) =>
    router.push({ pathname: '/files/[fileKey]', params: { fileKey, title } });
}
