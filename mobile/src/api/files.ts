import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FileStore } from '@/device/device-services';

import { useApi } from './api-context';
import { unwrapResult } from './client';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface DownloadedFile {
  uri: string;
  contentType: string;
}

/** Downloads a receipt or document to the cache directory. */
export function useFileQuery(
  fileKey: string,
  fileStore: FileStore,
): UseQueryResult<DownloadedFile> {
  const api = useApi();
  return useQuery({
    queryKey: ['file', fileKey],
    queryFn: () =>
      api.runRequest(
        async ({ client, signal }) => {
          const params = { path: { file_key: fileKey } };
          const result = await client.GET('/files/{file_key}', { params, parseAs: 'arrayBuffer' });
          // A file that arrives after a sign-out must not reach the disk.
          if (signal.aborted) throw new Error('signal is aborted');
          const bytes = new Uint8Array(unwrapResult(result));
          const contentType = result.response.headers.get('Content-Type') ?? '';
          return {
            contentType,
            uri: await fileStore.cacheFile({ fileName: fileKey, contentType, bytes }),
          };
        },
        { timeoutMs: DOWNLOAD_TIMEOUT_MS },
      ),
    // A file never changes, but the system can clear the cache directory between two visits.
    staleTime: 'static',
    gcTime: 0,
  });
}
