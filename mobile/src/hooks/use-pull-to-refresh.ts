import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useMemberSession } from './use-member-session';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

export function usePullToRefresh(): PullToRefresh {
  const memberSession = useMemberSession();
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setRefreshing(true);
    await Promise.all([memberSession.syncNow(), queryClient.invalidateQueries()]);
    setRefreshing(false);
  }

  return { refreshing, onRefresh: () => void refreshData() };
}
