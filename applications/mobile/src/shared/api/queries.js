import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '@shared/session';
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

const useStoredInfo = create(
  persist(() => ({ demo: false, contact: {} }), {
    name: 'server-info',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** `{ demo, contact }`, as last heard, so that the contact and the demo's notice also show offline. */
export function useServerInfo() {
  const { data } = useQuery({
    queryKey: ['info'],
    queryFn: async () => (await api.get('/info')).data,
    staleTime: Infinity,
  });
  useEffect(() => {
    if (data) useStoredInfo.setState(data);
  }, [data]);
  return useStoredInfo();
}
