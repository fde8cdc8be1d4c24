import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/shell/unavailable-screen';

export default function NotFoundRoute(): ReactNode {
  return <UnavailableScreen reason="notFound" />;
}
