import { createStoredState } from '@shared/storage';
import { useQuestion } from './question';

const KEPT = 8;

const useStored = createStoredState('recent-searches', { searches: [] });

/** Each is `{ text, mode }`, newest first. */
export const useRecentSearches = () => useStored((stored) => stored.searches);

export function rememberSearch() {
  const { text: typed, mode } = useQuestion.getState();
  const text = typed.trim();
  const others = useStored.getState().searches.filter((search) => search.text !== text);
  useStored.setState({ searches: [{ text, mode }, ...others].slice(0, KEPT) });
}

export const forgetSearches = () => useStored.setState({ searches: [] });
