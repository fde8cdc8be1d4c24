import type { DeviceServices, UploadRequest } from '@/device/device-services';

import type { Api } from './client';
import { buildResponseError } from './errors';
import type { paths } from './schema';

// Applies to each stall, not to the whole upload.
const UPLOAD_TIMEOUT_MS = 60_000;

type UploadPath = '/files' | '/players/import/preview' | '/players/import';
type UploadResult<Path extends UploadPath> =
  paths[Path]['post']['responses'][200]['content']['application/json'];
type FileUpload = Pick<UploadRequest, 'fileName' | 'fields'> &
  Partial<Pick<UploadRequest, 'onProgress'>>;

/** Posts a stored file as multipart form data. Throws ApiError or NetworkError. */
export function uploadFile<Path extends UploadPath>(
  api: Api,
  services: Pick<DeviceServices, 'apiUrl' | 'fileStore'>,
  path: Path,
  upload: FileUpload,
): Promise<UploadResult<Path>> {
  return api.runRequest(
    async ({ headers, signal, extendTimeout }) => {
      const { status, body } = await services.fileStore.uploadStoredFile({
        ...upload,
        url: services.apiUrl + path,
        headers,
        signal,
        onProgress: (fraction) => {
          extendTimeout();
          upload.onProgress?.(fraction);
        },
      });
      if (status === 200) return JSON.parse(body) as UploadResult<Path>;
      throw buildResponseError(status, body.startsWith('{') ? JSON.parse(body) : body);
    },
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );
}
