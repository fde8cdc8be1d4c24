import type {
  AdvanceBlockRequest,
  ErrorCode,
  LiveState,
  LoginRequest,
  MagicRequest,
  OutboxRequest,
  SignInResponse,
} from '@/api/schema';
import { findNextBlock, findRunningBlock } from '@/lib/block-timing';
import { findById } from '@/lib/collections';
import { applyMutation } from '@/sync/reducers/apply-mutation';
import type { DivisionData } from '@/sync/state';

import accounts from '../accounts.json';
import { InMemoryDivision } from './in-memory-division';

/** Signs in the family member, once per InMemoryApi. */
export const MAGIC_TOKEN = 'in-memory-magic-token';

export function buildErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json({ code, detail: code }, { status });
}

/** A `fetch` for the API's sign-in, sync, live and upload routes. It accepts the dev logins. */
export class InMemoryApi {
  delayMs = 0;
  isOffline = false;
  /** Responds with HTTP 403 to every authenticated request. */
  isForbidden = false;
  readonly division: InMemoryDivision;
  readonly memberIdByToken = new Map<string, string>();
  readonly fileKeys = new Set<string>();
  private readonly unusedMagicTokens = new Set([MAGIC_TOKEN]);
  private tokenCount = 0;

  constructor(data: DivisionData) {
    this.division = new InMemoryDivision(data);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isOffline) throw new TypeError('Network request failed');
    const { pathname } = new URL(request.url);
    if (pathname === '/auth/login') {
      const login = (await request.json()) as LoginRequest;
      const account = accounts.find(
        ({ email, password }) => email === login.email && password === login.password,
      );
      return this.buildSignInResponse(account?.role);
    }
    if (pathname === '/auth/magic') {
      const { token } = (await request.json()) as MagicRequest;
      const isValid = this.unusedMagicTokens.delete(token);
      return this.buildSignInResponse(isValid ? 'family' : undefined);
    }
    return this.handleMemberRequest(request);
  };

  /** Signs in the first member that has `role`. */
  createCredentials(role: string): SignInResponse {
    const member = this.division.data.roster.members.find((candidate) => candidate.role === role);
    if (member === undefined) throw new Error(`no member has role ${role}`);
    this.tokenCount += 1;
    const token = `token-${this.tokenCount}`;
    this.memberIdByToken.set(token, member.id);
    return { token, memberId: member.id, needsWelcome: false };
  }

  private buildSignInResponse(role: string | undefined): Response {
    return role === undefined
      ? buildErrorResponse(401, 'invalid_credentials')
      : Response.json(this.createCredentials(role));
  }

  private async handleMemberRequest(request: Request): Promise<Response> {
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const memberId = this.memberIdByToken.get(token);
    if (memberId === undefined) return buildErrorResponse(401, 'token_expired');
    if (this.isForbidden) return buildErrorResponse(403, 'forbidden');

    const { division } = this;
    const { pathname, searchParams } = new URL(request.url);
    const sessionId = pathname.split('/')[2] ?? '';
    switch (pathname) {
      case '/auth/logout':
        this.memberIdByToken.delete(token);
        return new Response(null, { status: 204 });
      case '/sync':
        return Response.json(
          division.buildSyncResponse(memberId, Number(searchParams.get('since'))),
        );
      case '/outbox': {
        const { since, items } = (await request.json()) as OutboxRequest;
        const results = items.map((item) => division.applyItem(memberId, item));
        return Response.json({
          results,
          syncResponse: division.buildSyncResponse(memberId, since ?? 0),
        });
      }
      case '/events':
        return this.openEventStream(request);
      case '/files': {
        const uploadId = /name="uploadId"\s+(\S+)/.exec(await request.text())?.[1];
        const fileKey = `file-${uploadId ?? this.fileKeys.size}`;
        this.fileKeys.add(fileKey);
        return Response.json({ fileKey });
      }
      case `/sessions/${sessionId}/blocks/advance`: {
        const body = (await request.json()) as AdvanceBlockRequest;
        const at = body.at ?? new Date().toISOString();
        const mutation = { ...body, kind: 'advance_block', sessionId, at } as const;
        division.commitChanges(applyMutation(division.data, mutation, { memberId, at }));
        return this.buildLiveResponse(sessionId);
      }
      case `/sessions/${sessionId}/live`:
        return this.buildLiveResponse(sessionId);
      default:
        return buildErrorResponse(404, 'not_found');
    }
  }

  private buildLiveResponse(sessionId: string): Response {
    const session = findById(this.division.data.trainingSessions, sessionId);
    if (session === undefined) return buildErrorResponse(404, 'not_found');
    return Response.json({
      revision: this.division.revision,
      serverTime: new Date().toISOString(),
      status: session.status,
      blocks: session.blocks,
      currentBlock: findRunningBlock(session) ?? null,
      nextBlock: findNextBlock(session) ?? null,
    } satisfies LiveState);
  }

  private openEventStream(request: Request): Response {
    const { division } = this;
    const stream = new ReadableStream<Uint8Array>({
      start(controller) {
        const sendRevision = (): void =>
          controller.enqueue(
            new TextEncoder().encode(`data: {"revision":${division.revision}}\n\n`),
          );
        division.revisionListeners.add(sendRevision);
        // Node aborts `request.signal` only while `request` itself is referenced.
        request.signal.addEventListener('abort', () =>
          division.revisionListeners.delete(sendRevision),
        );
        sendRevision();
      },
    });
    return new Response(stream, { headers: { 'Content-Type': 'text/event-stream' } });
  }
}
