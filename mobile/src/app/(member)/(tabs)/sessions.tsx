import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PastSessions } from '@/components/sessions/past-sessions';
import { UpcomingSessions } from '@/components/sessions/upcoming-sessions';
import { TabScreen } from '@/components/shell/screens';
import { HeroBand } from '@/components/ui/hero-band';
import { PillTabs } from '@/components/ui/pill-tabs';

const PERIODS = ['upcoming', 'past'] as const;

export default function SessionsRoute(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  return (
    <TabScreen>
      <HeroBand>
        <PillTabs
          options={PERIODS.map((value) => ({ value, label: t(`sessions.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </HeroBand>
      {period === 'upcoming' ? <UpcomingSessions /> : <PastSessions />}
    </TabScreen>
  );
}
