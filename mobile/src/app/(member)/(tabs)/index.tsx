import type { ReactNode } from 'react';

import { NextSession } from '@/components/home/next-session';
import { SetupGuide } from '@/components/home/setup-guide';
import { TrialPlayersNotice } from '@/components/home/trial-players-notice';
import { TabScreen } from '@/components/shell/screens';
import { UpcomingTourCards } from '@/components/tours/tour-list';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { useRole } from '@/hooks/use-division-data';
import { isAdmin } from '@/lib/roles';

export default function HomeRoute(): ReactNode {
  const role = useRole();
  return (
    <TabScreen>
      <RefreshableContent>
        <NextSession />
        {isAdmin(role) && <SetupGuide />}
        {isAdmin(role) && <TrialPlayersNotice />}
        <UpcomingTourCards />
      </RefreshableContent>
    </TabScreen>
  );
}
