import type { ReactNode } from 'react';

import { AuthScreen } from '@/components/auth/auth-screen';
import { SignInForm } from '@/components/auth/sign-in-form';

export default function SignInRoute(): ReactNode {
  return (
    <AuthScreen>
      <SignInForm />
    </AuthScreen>
  );
}
