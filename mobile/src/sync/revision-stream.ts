import type { Api } from '@/api/client';
import { readRevisionEvents } from '@/api/events';

import { getRetryDelayMs } from './retry';

interface RevisionListener {
  onRevision: (revision: number) => void;
  /** Called when an established stream ends, which suggests a lost connection or lost access. */
  onDisconnect: () => void;
}

/** Keeps `GET /events` open, reconnecting with backoff, until the returned function is called. */
export function openRevisionStream(api: Api, listener: RevisionListener): () => void {
  const controller = new AbortController();
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

  async function connectStream(failureCount: number): Promise<void> {
    let eventCount = 0;
    await readRevisionEvents(api, controller.signal, (revision) => {
      eventCount += 1;
      listener.onRevision(revision);
    }).catch(() => undefined);
    if (controller.signal.aborted) return;
    if (eventCount > 0) listener.onDisconnect();
    const nextFailureCount = eventCount > 0 ? 0 : failureCount + 1;
    reconnectTimeout = setTimeout(
      () => void connectStream(nextFailureCount),
      getRetryDelayMs(nextFailureCount),
    );
  }

  void connectStream(0);
  return () => {
    clearTimeout(reconnectTimeout);
    controller.abort();
  };
}
