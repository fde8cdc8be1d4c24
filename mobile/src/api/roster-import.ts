import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DeviceServices } from '@/device/device-services';

import { useApi } from './api-context';
import type { ImportOptions, ImportPreview, ImportResult } from './schema';
import { uploadFile } from './upload';
import type { ApiMutation } from './use-api-mutation';

/** A file in the file store, or pasted cells. */
export type RosterSource = { fileName: string } | { text: string };

function serializeForm(fields: Record<string, string | null | undefined> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value ?? '');
  return form;
}

export function useImportPreviewQuery(
  services: DeviceServices,
  source: RosterSource,
  importOptions: ImportOptions,
): UseQueryResult<ImportPreview> {
  const api = useApi();
  const path = '/players/import/preview';
  const options = JSON.stringify(importOptions);
  return useQuery({
    queryKey: ['importPreview', source, options],
    queryFn: () =>
      'text' in source
        ? api.sendRequest((client) =>
            client.POST(path, { body: { ...source, options }, bodySerializer: serializeForm }),
          )
        : uploadFile(api, services, path, { ...source, fields: { options } }),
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
  const path = '/players/import';
  return useMutation({
    mutationFn: (importOptions: ImportOptions) => {
      const options = JSON.stringify(importOptions);
      return 'text' in source
        ? api.sendRequest((client) =>
            client.POST(path, { body: { ...source, options }, bodySerializer: serializeForm }),
          )
        : uploadFile(api, services, path, { ...source, fields: { options } });
    },
  });
}
