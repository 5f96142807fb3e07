import { QUERY_LENGTH, SEARCH_MODES } from '@drug-directory/core/search';
import { Chip, ChipRow, Screen, SearchBox } from '@shared/components';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { ask, useQuestion } from './question';
import { rememberSearch } from './recentSearches';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useT } from './translations';
import { isSearchable } from './useSearch';

function QuestionBox() {
  const t = useT();
  const { text, mode } = useQuestion();
  const { q } = useLocalSearchParams();
  const box = useRef(null);
  useLayoutEffect(() => {
    if (q !== undefined) ask({ text: String(q).slice(0, QUERY_LENGTH.max), mode: undefined });
  }, [q]);
  const empty = text === '' && q === undefined;
  useFocusEffect(
    useCallback(() => {
      if (empty) box.current.focus();
    }, [empty]),
  );

  function type(typed) {
    ask({ text: typed });
    // The link is spent, so that following it again brings its text back.
    if (q !== undefined) router.setParams({ q: undefined });
  }

  return (
    <SearchBox
      ref={box}
      value={text}
      onChangeText={type}
      onSubmitEditing={() => isSearchable(text) && rememberSearch()}
      placeholder={t(`prompts.${mode ?? 'names'}`)}
      maxLength={QUERY_LENGTH.max}
    />
  );
}

function ModeChips() {
  const t = useT();
  const chosen = useQuestion((question) => question.mode);
  return (
    <ChipRow role="radiogroup" aria-label={t('searchBy')}>
      {[undefined, ...SEARCH_MODES].map((mode) => (
        <Chip
          key={mode ?? 'names'}
          role="radio"
          label={t(`modes.${mode ?? 'names'}`)}
          selected={mode === chosen}
          onPress={() => ask({ mode })}
        />
      ))}
    </ChipRow>
  );
}

/** Deferred, so that a letter shows in the box before its results are drawn. */
function Answer() {
  const { text, mode } = useDeferredValue(useQuestion());
  return isSearchable(text) ? <SearchResults text={text} mode={mode} /> : <SearchStart />;
}

export function SearchScreen() {
  return (
    <Screen tab scroll={false} title={useT()('title')} header={<QuestionBox />}>
      <ModeChips />
      <Answer />
    </Screen>
  );
}
