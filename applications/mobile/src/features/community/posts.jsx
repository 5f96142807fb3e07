import { api, queryClient } from '@shared/api';
import { confirm, EmptyState, QueryState, toast, toastError } from '@shared/components';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useT } from './translations';

const COMMUNITY_PATH = /^\/(staff\/)?(questions|answers|facilities|jobs|applications|blocks|posts)$/;

export const fetchPost = async (section, id) => (await api.get(`/${section}/${encodeURIComponent(id)}`)).data;

export const usePost = (section, id) =>
  useQuery({ queryKey: [`/${section}`, id], queryFn: () => fetchPost(section, id) });

export const takesReplies = ({ data, error }) =>
  Boolean(data) && error?.status !== 404 && data.status !== 'closed' && !data.hidden;

/** One change can touch several lists, as an answer does its question's status. */
export function refreshPosts() {
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => COMMUNITY_PATH.test(queryKey[0]) });
}

/** A post that has gone must not live on from the cache. */
export function PostQueryState({ query, children }) {
  const t = useT();
  if (query.error?.status === 404) return <EmptyState title={t('gone')} />;
  return <QueryState query={query}>{children}</QueryState>;
}

/** `change({ question, request, done, after })` asks if there is a question, calls the server and tells the outcome. */
export function usePostChange() {
  const { mutate, isPending } = useMutation({
    mutationFn: ({ request }) => api.request(request),
    onSuccess: (response, { done }) => toast(done),
    onError: toastError,
    onSettled: (response, error) => error?.unreachable || refreshPosts(),
  });
  async function change({ question, after, ...action }) {
    // Given to the call itself, `after` is dropped if the user has left meanwhile.
    if (!question || (await confirm(question))) mutate(action, { onSuccess: after });
  }
  return { change, busy: isPending };
}
