import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { ApiContext } from '@/api/api-context';
import { useFileQuery } from '@/api/files';
import { createQueryClient } from '@/api/query-client';
import { advanceTime, startApi, startPhone } from '@tests/support/test-phone';

let phone;
let deliverFile;

beforeEach(async () => {
  phone = await startPhone(startApi());
  const response = new Response('%PDF', { headers: { 'Content-Type': 'application/pdf' } });
  phone.interceptOnce(
    '/files/passport',
    () => new Promise((resolve) => (deliverFile = () => resolve(response))),
  );
});

async function renderFileQuery() {
  const { api, services } = phone.memberSession;
  const queryClient = createQueryClient(jest.fn());
  const { result } = renderHook(() => useFileQuery('passport', services.fileStore).data, {
    wrapper: ({ children }) => (
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    ),
  });
  await act(advanceTime);
  return result;
}

it('downloads a file to the cache directory', async () => {
  const result = await renderFileQuery();

  deliverFile();
  await act(advanceTime);

  expect(result.current).toEqual({ uri: 'cache/passport', contentType: 'application/pdf' });
});

it('does not store a file that arrives after a sign-out', async () => {
  await renderFileQuery();
  await phone.runtime.signOut();

  deliverFile();
  await act(advanceTime);

  expect(phone.device.cachedFiles.size).toBe(0);
});
