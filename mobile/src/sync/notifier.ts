import type { SyncResponse } from '@/api/schema';
import { findById } from '@/lib/collections';
import { isOpenToFamilies, sortByStart } from '@/lib/training-sessions';

import type { SyncState } from './state';
import type { SyncContext } from './sync-context';

export interface Notifier {
  notifySessionCreated: (divisionId: string, sessionId: string) => Promise<void>;
}

export type NotifierFactory = (context: SyncContext) => Notifier;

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
