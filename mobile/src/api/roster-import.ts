import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DeviceServices } from '@/device/device-services';

import { useApi } from './api-context';
import type { Api } from './client';
import type { ImportOptions, ImportPreview, ImportResult } from './schema';
import { uploadFile } from './upload';
import type { ApiMutation } from './use-api-mutation';

/** A file in the file store, or pasted cells. */
export type RosterSource = { fileName: string } | { text: string };

interface RosterRequest {
  api: Api;
  services: DeviceServices;
  source: RosterSource;
  importOptions: ImportOptions;
}

function serializeForm(fields: Record<string, string | null | undefined> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value ?? '');
  return form;
}

function postRoster(
  path: '/players/import/preview',
  request: RosterRequest,
): Promise<ImportPreview>;
function postRoster(path: '/players/import', request: RosterRequest): Promise<ImportResult>;
function postRoster(
  path: '/players/import/preview' | '/players/import',
  { api, services, source, importOptions }: RosterRequest,
): Promise<ImportPreview | ImportResult> {
  const options = JSON.stringify(importOptions);
  return 'text' in source
    ? api.sendRequest((client) =>
        client.POST(path, { body: { ...source, options }, bodySerializer: serializeForm }),
      )
    : uploadFile(api, services, path, { ...source, fields: { options } });
}

export function useImportPreviewQuery(
  services: DeviceServices,
  source: RosterSource,
  importOptions: ImportOptions,
): UseQueryResult<ImportPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['importPreview', source, importOptions],
    queryFn: () => postRoster('/players/import/preview', { api, services, source, importOptions }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useImportRoster(
  services: DeviceServices,
  source: RosterSource,
): ApiMutation<ImportOptions, ImportResult> {
  const api = useApi();
  return useMutation({
    mutationFn: (importOptions: ImportOptions) =>
      postRoster('/players/import', { api, services, source, importOptions }),
  });
}
