import { createParser } from 'eventsource-parser';

import { type Api, unwrapResult } from './client';
import type { SyncResponse } from './schema';

// The server pings every 15 seconds, so a longer silence means that the connection is dead.
const STREAM_TIMEOUT_MS = 40_000;

/** Calls `onRevision` for each event of `GET /events`, and resolves when the stream ends. */
export function readRevisionEvents(
  api: Api,
  signal: AbortSignal,
  onRevision: (revision: number) => void,
): Promise<void> {
  const parser = createParser({
    onEvent: (event) =>
      onRevision((JSON.parse(event.data) as Pick<SyncResponse, 'revision'>).revision),
  });
  return api.runRequest(
    async ({ client, extendTimeout }) => {
      const stream = unwrapResult(
        await client.GET('/events', {
          parseAs: 'stream',
          headers: { Accept: 'text/event-stream' },
        }),
      );
      if (!stream) return;
      const reader = stream.getReader();
      const decoder = new TextDecoder();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        extendTimeout();
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    },
    { timeoutMs: STREAM_TIMEOUT_MS, signal },
  );
}
