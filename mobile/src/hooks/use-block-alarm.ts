import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { findRunningBlock, getBlockEndMs, receivesBlockAlarm } from '@/lib/block-timing';
import { findLiveSession } from '@/lib/training-sessions';
import { selectServerOffsetMs } from '@/sync/clock';
import { runBestEffort } from '@/sync/retry';
import type { DivisionData } from '@/sync/state';

import { useDivisionData, useMemberId } from './use-division-data';
import { useMemberSession } from './use-member-session';

const NOTIFICATION_ID = 'block-end';

interface BlockAlarm {
  sessionId: string;
  title: string;
  endMs: number;
}

function selectBlockAlarm(data: DivisionData, memberId: string): BlockAlarm | null {
  const session = findLiveSession(data.trainingSessions);
  const block = session && findRunningBlock(session);
  if (!session || !block || !receivesBlockAlarm(data.roster, session.timekeeperId, memberId))
    return null;
  return { sessionId: session.id, title: block.title, endMs: getBlockEndMs(block) };
}

/** Keeps one local notification scheduled for the end of the running block. */
export function useBlockAlarm(isPermitted: boolean): void {
  const { t } = useTranslation();
  const { services, store } = useMemberSession();
  const memberId = useMemberId();
  const alarm = useDivisionData(useShallow((data) => selectBlockAlarm(data, memberId)));

  useEffect(() => {
    if (!isPermitted) return;
    const endDate = alarm && new Date(alarm.endMs - selectServerOffsetMs(store.getState()));
    if (alarm === null || endDate === null || endDate <= new Date()) {
      runBestEffort(services.notifications.cancelNotification(NOTIFICATION_ID));
      return;
    }
    runBestEffort(
      services.notifications.scheduleNotification({
        id: NOTIFICATION_ID,
        title: t('live.alarm.title', { block: alarm.title }),
        body: t('live.alarm.body'),
        channelName: t('sessions.notification.channel'),
        target: { sessionId: alarm.sessionId, tab: 'live' },
        date: endDate,
      }),
    );
  }, [alarm, isPermitted, services, store, t]);
}
