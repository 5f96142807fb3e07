export { api, renewSession } from './client';
export { onReconnect, useConnection, useOnline, watchNetwork } from './connection';
export { queryClient, useApiQuery, useServerInfo } from './queries';
export { usePagedQuery } from './usePagedQuery';
