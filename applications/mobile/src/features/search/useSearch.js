import { applyChanges, emptyCatalogue } from '@drug-directory/core/catalogue';
import { isMatch, QUERY_LENGTH } from '@drug-directory/core/search';
import { api } from '@shared/api';
import { useSyncStatus } from '@shared/catalogue';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useIndexAnswer } from './searchIndex';

/** On 2G each call delays the download, so the server is asked only once typing pauses. */
const TYPING_PAUSE_MS = 250;

export const isSearchable = (text) => text.trim().length >= QUERY_LENGTH.min;

/** Indications arrive after the directory, on a stream of their own. */
export const streamOf = (mode) => (mode === 'indication' ? 'clinical' : 'directory');

const asResults = (records) => records.map(({ match, ...record }) => ({ record, match }));

async function askServer(params, signal) {
  await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
  if (signal.aborted) return null;
  const { data } = await api.get('/search', { params });
  return {
    products: asResults(data.results),
    scientificNames: asResults(data.scientificNames),
    catalogue: applyChanges(emptyCatalogue, [{ records: data.linked, removed: {} }]),
  };
}

/**
 * Searches the device, and the server too until the first download has ended. `found` is `{ products, scientificNames }`
 * or null while there is no answer yet; the server's also has the `catalogue` that its products refer to. `partial` says
 * that it comes from an unfinished download.
 */
export function useSearch(text, mode, limit) {
  const { loaded, complete } = useSyncStatus(streamOf(mode));
  const onDevice = useIndexAnswer(
    useCallback((search, catalogue) => search.find(catalogue, text, { mode, limit }), [text, mode, limit]),
  );
  const server = useQuery({
    // Once the device answers, a key makes no new entry in the cache.
    queryKey: complete && onDevice ? ['search'] : ['search', text, mode, limit],
    queryFn: ({ signal }) => askServer({ q: text, mode, limit }, signal),
    enabled: loaded && !complete && isSearchable(text),
    placeholderData: (shorter, { queryKey } = {}) =>
      queryKey?.[1] === text && queryKey[2] === mode ? shorter : undefined,
    gcTime: 0,
  });

  if (complete) return { found: onDevice ?? server.data ?? null };
  if (server.data) return { found: server.data };
  // A part of the directory can show what is there, but never that something is not.
  if (onDevice?.products.some(isMatch) || (server.isError && onDevice?.products.length > 0)) {
    return { found: onDevice, partial: true };
  }
  return { found: null, error: server.error, retry: server.refetch };
}
