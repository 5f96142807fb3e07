import { interactionsBetween } from '@drug-directory/core/interactions';
import { api } from '@shared/api';
import { useCatalogue, useSyncStatus } from '@shared/catalogue';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * The records of two scientific names. They are `certain` to be all of them only when the device holds the whole list,
 * or the server has answered; until then they are what the device has so far.
 */
export function usePairCheck(a, b) {
  const { interactions } = useCatalogue();
  const { complete, version, syncedAt } = useSyncStatus('interactions');
  // An id is the version that added the name, so a name above the list's version came after it, with pairs of its own.
  const onDevice = complete && Math.max(a, b) <= version;
  const found = useMemo(() => interactionsBetween(interactions, a, b), [interactions, a, b]);

  const query = useQuery({
    queryKey: ['interactions', ...[a, b].sort()],
    queryFn: async () => (await api.get('/interactions', { params: { a, b } })).data.interactions,
    enabled: !onDevice,
    gcTime: 0,
  });

  if (onDevice) return { records: found, certain: true, asOf: syncedAt, listIsEmpty: interactions.size === 0, query };
  return { records: query.data ?? found, certain: Boolean(query.data), asOf: query.dataUpdatedAt, query };
}
