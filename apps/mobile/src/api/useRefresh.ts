import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

export interface Refresh {
  /** True only during a refresh that the viewer asked for, not during a background refresh. */
  isRefreshing: boolean;
  startRefresh: () => void;
}

/** Reloads every response that a mounted screen uses. */
export function useRefresh(): Refresh {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
