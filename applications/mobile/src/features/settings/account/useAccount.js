import { api } from '@shared/api';
import { useSession } from '@shared/session';
import { useQuery } from '@tanstack/react-query';

/** What the token does not hold: the `login`, and the `stores` that the user has bought from. */
export function useAccount() {
  const signedIn = useSession((session) => Boolean(session.user));
  return useQuery({ queryKey: ['account'], queryFn: async () => (await api.get('/account')).data, enabled: signedIn });
}
