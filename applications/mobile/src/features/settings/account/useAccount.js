import { useApiQuery } from '@shared/api';
import { useSession } from '@shared/session';

/** What the token does not hold: the `login`, and the `stores` that the user has bought from. */
export function useAccount() {
  const signedIn = useSession((session) => Boolean(session.user));
  return useApiQuery('/account', { enabled: signedIn });
}
