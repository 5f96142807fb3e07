import { createSearch } from '@drug-directory/core/search';
import { useCatalogue } from '@shared/catalogue';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** Short enough that a key pressed meanwhile shows in the next frame. */
const SLICE_MS = 10;
/** For the screen to show a new catalogue before the index follows it. */
const HEAD_START_MS = 100;
const REHEARSED_LENGTHS = [2, 4, 12];

// A browser speeds code up as it runs it, once. For the links alone, and so on a phone, one name is enough.
let namesToRehearse = Platform.OS === 'web' ? 16 : 1;

const search = createSearch();

/** The catalogue that the index stands at, or null while it is catching up. */
const useIndexed = create(() => ({ catalogue: null }));

/**
 * The first searches take several times as long as later ones, since they build the links between the tables and run
 * cold code. So the starts of a few names are searched for ahead.
 */
function* rehearsal(catalogue) {
  const names = [...catalogue.scientificNames.values()].filter(({ nameEn }) => nameEn).slice(0, namesToRehearse);
  for (const { nameEn } of names) {
    for (const length of REHEARSED_LENGTHS) yield search.find(catalogue, nameEn.slice(0, length));
  }
  if (names.length > 0) namesToRehearse = 1;
}

/** Keeps the index level with the catalogue, in the background. */
export function SearchIndexer() {
  const catalogue = useCatalogue();
  useEffect(() => {
    const steps = rehearsal(catalogue);
    let timer;
    function work(milliseconds) {
      const ready = search.prepare(catalogue, milliseconds);
      useIndexed.setState({ catalogue: ready ? catalogue : null });
      timer = setTimeout(ready ? rehearse : () => work(SLICE_MS), milliseconds === 0 ? HEAD_START_MS : 0);
    }
    function rehearse() {
      if (!steps.next().done) timer = setTimeout(rehearse, SLICE_MS);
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
