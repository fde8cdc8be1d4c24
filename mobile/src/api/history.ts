import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './api-context';
import type { Api } from './client';
import type { AttendanceHistory, Language, PlayerAttendance } from './schema';

export function usePlayerAttendanceQuery(playerId: string): UseQueryResult<PlayerAttendance> {
  const api = useApi();
  return useQuery({
    queryKey: ['playerAttendance', playerId],
    queryFn: () =>
      api.sendRequest((client) =>
        client.GET('/players/{player_id}/attendance', {
          params: { path: { player_id: playerId } },
        }),
      ),
  });
}

export function useAttendanceHistoryQuery(): UseQueryResult<AttendanceHistory> {
  const api = useApi();
  return useQuery({
    queryKey: ['attendanceHistory'],
    queryFn: () => api.sendRequest((client) => client.GET('/attendance/history')),
  });
}

export function fetchAttendanceCsv(api: Api, language: Language): Promise<string> {
  return api.sendRequest((client) =>
    client.GET('/attendance/export', { params: { query: { language } }, parseAs: 'text' }),
  );
}
