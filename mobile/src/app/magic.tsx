import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthScreen } from '@/components/auth/auth-screen';
import { MagicSignIn } from '@/components/auth/magic-sign-in';
import { PasteLinkForm } from '@/components/auth/paste-link-form';

export default function MagicRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  return (
    <AuthScreen>{token ? <MagicSignIn key={token} token={token} /> : <PasteLinkForm />}</AuthScreen>
  );
}
