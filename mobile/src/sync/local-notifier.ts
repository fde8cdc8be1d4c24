import { getFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import type { Notifier } from './notifier';
import type { SyncContext } from './sync-context';

export function createLocalNotifier({ services, store }: SyncContext): Notifier {
  return {
    async notifySessionCreated(divisionId, sessionId) {
      const { view } = store.getState();
      const session = findById(view?.trainingSessions ?? [], sessionId);
      if (view === null || session === undefined) return;
      await services.notifications.scheduleNotification({
        id: `session-created-${divisionId}`,
        title: i18n.t('sessions.notification.title', { division: view.roster.division.name }),
        body: joinDetails(
          getFormatter(i18n.language).formatDayAndTime(session.startsAt),
          session.location,
        ),
        channelName: i18n.t('sessions.notification.channel'),
        target: { sessionId, tab: 'responses' },
        date: null,
      });
    },
  };
}
