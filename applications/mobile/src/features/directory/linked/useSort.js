import { createStoredState } from '@shared/storage';
import { useState } from 'react';

const BY_NAME = { by: 'name', descending: false };

const useRememberedSorts = createStoredState('sorts', { products: BY_NAME, scientificNames: BY_NAME });

/**
 * A screen starts with the sort last chosen for its kind of list, and then keeps its own, so that a sort chosen further
 * on does not move the list that Back returns to. Choosing the present sort again turns it round.
 */
export function useSort(kind, offered) {
  const [chosen, setChosen] = useState(() => useRememberedSorts.getState()[kind]);
  const sort = offered.includes(chosen.by) ? chosen : BY_NAME;

  function choose(by) {
    const next = { by, descending: by === sort.by ? !sort.descending : by === 'date' };
    setChosen(next);
    useRememberedSorts.setState({ [kind]: next });
  }

  return [sort, choose];
}
