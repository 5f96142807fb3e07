import { QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@shared/session';
import { createStoredState } from '@shared/storage';
import { api } from './client';
import { onReconnect } from './connection';

// Calls fail rather than pause while offline, so that a screen can say so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

const viewerOf = ({ user, paid }) => `${user?.id} ${user?.role} ${user?.agencyId} ${paid}`;

// What was fetched for one user, role or plan must not be shown to the next.
useSession.subscribe((now, before) => {
  if (before.ready && viewerOf(now) !== viewerOf(before)) queryClient.resetQueries();
});

onReconnect(() => queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.error?.unreachable }));

/** A route's answer, under the key `[path]`. */
export const useApiQuery = (path, options) =>
  useQuery({ queryKey: [path], queryFn: async () => (await api.get(path)).data, ...options });

const useStoredInfo = createStoredState('server-info', { demo: false, contact: {} });

/** `{ demo, contact }`, as last heard, so that the contact and the demo's notice also show offline. */
export function useServerInfo() {
  const { data } = useApiQuery('/info', { staleTime: Infinity });
  useEffect(() => {
    if (data) useStoredInfo.setState(data);
  }, [data]);
  return useStoredInfo();
}
