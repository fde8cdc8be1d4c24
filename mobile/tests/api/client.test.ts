import { Api, REQUEST_TIMEOUT_MS } from '@/api/client';
import { NetworkError } from '@/api/errors';
import { uploadFile } from '@/api/upload';
import { buildErrorResponse } from '@dev/stand-ins/in-memory-api';

const apiUrl = 'https://api.example.com';

function createApi(buildResponse?) {
  const fetch = jest.fn(async (_request) => buildResponse());
  const authorization = { token: 'first', onTokenRenewed: jest.fn(), onUnauthorized: jest.fn() };
  const api = new Api({ apiUrl, fetch }, authorization);
  const getAccount = () => api.sendRequest((client) => client.GET('/account'));
  return { api, fetch, getAccount, ...authorization };
}

function buildRenewalResponse() {
  return Response.json({}, { headers: { 'X-Renewed-Token': 'second' } });
}

beforeEach(() => jest.useFakeTimers());

it('sends a renewed token from the next request on', async () => {
  const { fetch, getAccount } = createApi(buildRenewalResponse);

  await getAccount();
  await getAccount();

  const headers = fetch.mock.calls.map(([request]) => request.headers.get('Authorization'));
  expect(headers).toEqual(['Bearer first', 'Bearer second']);
});

it('ignores a response that arrives after abortRequests', async () => {
  const { api, getAccount, onTokenRenewed } = createApi(buildRenewalResponse);

  const result = getAccount();
  api.abortRequests();

  await expect(result).rejects.toThrow(NetworkError);
  await jest.advanceTimersByTimeAsync(0);
  expect(onTokenRenewed).not.toHaveBeenCalled();
});

it.each([
  [401, 'token_revoked', ['token_revoked']],
  [403, 'forbidden', []],
] as const)(
  'rejects HTTP %i with code %s and passes %j to onUnauthorized',
  async (status, code, expectedCodes) => {
    const { getAccount, onUnauthorized } = createApi(() => buildErrorResponse(status, code));

    await expect(getAccount()).rejects.toMatchObject({ name: 'ApiError', status, code });

    expect(onUnauthorized.mock.calls.flat()).toEqual(expectedCodes);
  },
);

it('reads a plain-text 413 as content_too_large', async () => {
  const { getAccount } = createApi(() => new Response('Content Too Large', { status: 413 }));

  await expect(getAccount()).rejects.toMatchObject({ code: 'content_too_large' });
});

it('aborts a request at the timeout', async () => {
  const { fetch, getAccount } = createApi(() => new Promise(() => undefined));
  const result = getAccount().catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(NetworkError);
  expect(fetch.mock.lastCall?.[0].signal.aborted).toBe(true);
});

it.each([
  [50_000, { fileKey: 'key' }],
  [70_000, { name: 'NetworkError' }],
])('ends an upload that progresses every %i ms with %j', async (intervalMs, expectedResult) => {
  async function uploadStoredFile({ onProgress }) {
    for (const fraction of [0.3, 0.6, 1]) {
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      onProgress(fraction);
    }
    return { status: 200, body: '{"fileKey":"key"}' };
  }
  const services = { apiUrl, fileStore: { uploadStoredFile } };
  const upload = { fileName: 'receipt', fields: {} };

  const result = uploadFile(createApi().api, services, '/files', upload).catch((error) => error);
  await jest.advanceTimersByTimeAsync(3 * intervalMs);

  expect(await result).toMatchObject(expectedResult);
});
