import type { ReactNode } from 'react';

import { TabScreen } from '@/components/shell/screens';
import { TourList } from '@/components/tours/tour-list';
import { RefreshableContent } from '@/components/ui/scroll-content';

export default function ToursRoute(): ReactNode {
  return (
    <TabScreen>
      <RefreshableContent>
        <TourList />
      </RefreshableContent>
    </TabScreen>
  );
}
