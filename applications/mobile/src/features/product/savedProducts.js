import { useCatalogue } from '@shared/catalogue';
import { createStoredState } from '@shared/storage';

const RECENT_KEPT = 10;

const useSavedIds = createStoredState('saved-products', { favourites: [], recent: [] });

const without = (ids, id) => ids.filter((other) => other !== id);

export const useIsFavourite = (id) => useSavedIds(({ favourites }) => favourites.includes(id));

export const toggleFavourite = (id) =>
  useSavedIds.setState(({ favourites }) => ({
    favourites: favourites.includes(id) ? without(favourites, id) : [id, ...favourites],
  }));

export const rememberOpened = (id) =>
  useSavedIds.setState(({ recent }) => ({ recent: [id, ...without(recent, id)].slice(0, RECENT_KEPT) }));

/** The `favourites` or the `recent` products, newest first. */
export function useSavedProducts(kind) {
  const { products } = useCatalogue();
  return useSavedIds((saved) => saved[kind])
    .map((id) => products.get(id))
    .filter(Boolean);
}
