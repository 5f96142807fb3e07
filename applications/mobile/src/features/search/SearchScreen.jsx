import { QUERY_LENGTH, SEARCH_MODES } from '@drug-directory/core/search';
import { Chip, ChipRow, Screen, SearchBox, View } from '@shared/components';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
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

const Pane = ({ shown, children }) => (
  <View aria-hidden={!shown} style={shown ? { flex: 1 } : { display: 'none' }}>
    {children}
  </View>
);

/** Between searches the results are only hidden, because filling their rows in again is cheaper than making them. */
function Answer() {
  const question = useQuestion();
  const searching = isSearchable(question.text);
  const [last, setLast] = useState(null);
  if (searching && last !== question) setLast(question);
  return (
    <>
      <Pane shown={!searching}>
        <SearchStart />
      </Pane>
      <Pane shown={searching}>{last && <SearchResults {...last} hidden={!searching} />}</Pane>
    </>
  );
}

export function SearchScreen() {
  return (
    <Screen tab scroll={false} title={useT()('title')} header={<QuestionBox />}>
      <ModeChips />
      <Answer />
    </Screen>
  );
}
