import { createSearch } from '@drug-directory/core/search';
import { useCatalogue } from '@shared/catalogue';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';

/** Short enough that a key pressed meanwhile shows in the next frame. */
const SLICE_MS = 10;

const search = createSearch();

/** The catalogue that the index stands at, or null while it is catching up. */
const useIndexed = create(() => ({ catalogue: null }));

/** Keeps the index level with the catalogue, in the background. */
export function SearchIndexer() {
  const catalogue = useCatalogue();
  useEffect(() => {
    let timer;
    function work(milliseconds) {
      const ready = search.prepare(catalogue, milliseconds);
      useIndexed.setState({ catalogue: ready ? catalogue : null });
      if (!ready) timer = setTimeout(() => work(SLICE_MS));
    }
    work(0);
    return () => clearTimeout(timer);
  }, [catalogue]);
  return null;
}

function keepingLast(compute) {
  let last = null;
  return (input) => (input === null ? last : (last = compute(input)));
}

/**
 * The result of `ask(search, catalogue)`, which must keep its identity for as long as the question stands. While the
 * index catches up, a question keeps the answer that it had, and a new one waits: it gets null.
 */
export function useIndexAnswer(ask) {
  const catalogue = useIndexed((indexed) => indexed.catalogue);
  const answerOn = useMemo(() => keepingLast((indexed) => ask(search, indexed)), [ask]);
  return useMemo(() => answerOn(catalogue), [answerOn, catalogue]);
}
