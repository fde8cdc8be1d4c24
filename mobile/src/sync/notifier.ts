import type { SyncResponse } from '@/api/schema';
import { getFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { findById } from '@/lib/collections';
import { isOpenToFamilies, sortByStart } from '@/lib/training-sessions';

import type { SyncState } from './state';
import type { SyncContext } from './sync-context';

export interface Notifier {
  notifySessionCreated: (divisionId: string, sessionId: string) => Promise<void>;
}

export function createLocalNotifier({ services, store }: SyncContext): Notifier {
  return {
    async notifySessionCreated(divisionId, sessionId) {
      const { view } = store.getState();
      const session = findById(view?.trainingSessions ?? [], sessionId);
      if (view === null || session === undefined) return;
      await services.notifications.scheduleNotification({
        id: `session-created-${divisionId}`,
        title: i18n.t('sessions.notification.title', { division: view.roster.division.name }),
        body: `${getFormatter(i18n.language).formatDayAndTime(session.startsAt)} · ${session.location}`,
        channelName: i18n.t('sessions.notification.channel'),
        target: { sessionId, tab: 'responses' },
        date: null,
      });
    },
  };
}

/** Notifies once, of the earliest new session, when `response` answers an incremental sync. */
export async function notifyNewSessions(
  notifier: Notifier,
  previous: SyncState,
  response: SyncResponse,
): Promise<void> {
  const { view, snapshot } = previous;
  if (view === null || snapshot?.cursor.revision === null) return;
  const newSession = sortByStart(response.trainingSessions).find(
    (session) =>
      findById(view.trainingSessions, session.id) === undefined &&
      isOpenToFamilies(session, Date.parse(response.serverTime)),
  );
  if (newSession !== undefined)
    await notifier.notifySessionCreated(view.roster.division.id, newSession.id);
}
