import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';

import { HeaderBar } from './header-bar';
import { ScreenFrame } from './screen-frame';

/** A full screen with one message. It needs no signed-in member. */
export function MessageScreen(props: EmptyStateProps): ReactNode {
  return (
    <ScreenFrame>
      <HeaderBar />
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </ScreenFrame>
  );
}
