import { QUERY_LENGTH, SEARCH_MODES } from '@drug-directory/core/search';
import { Chip, ChipRow, Screen, SearchBox } from '@shared/components';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { memo, useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { rememberSearch } from './recentSearches';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useT } from './translations';
import { isSearchable } from './useSearch';

const ModeChips = memo(function ModeChips({ mode, onChange }) {
  const t = useT();
  return (
    <ChipRow role="radiogroup" aria-label={t('searchBy')}>
      {[undefined, ...SEARCH_MODES].map((each) => (
        <Chip
          key={each ?? 'names'}
          role="radio"
          label={t(`modes.${each ?? 'names'}`)}
          selected={each === mode}
          onPress={() => onChange(each)}
        />
      ))}
    </ChipRow>
  );
});

const linkedText = (q) => String(q ?? '').slice(0, QUERY_LENGTH.max);

/** Opens with the text of `?q=`, also when a link leads here again. */
function useLinkedText(setMode) {
  const { q } = useLocalSearchParams();
  const [text, setText] = useState(linkedText(q));
  const [seen, setSeen] = useState(q);
  if (q !== seen) {
    setSeen(q);
    if (q !== undefined) {
      setText(linkedText(q));
      setMode(undefined);
    }
  }
  // The link is spent once the text has been changed, so that the same link works a second time.
  const changed = q !== undefined && text !== linkedText(q);
  useEffect(() => {
    if (changed) router.setParams({ q: undefined });
  }, [changed]);
  return [text, setText];
}

export function SearchScreen() {
  const t = useT();
  const [mode, setMode] = useState();
  const [text, setText] = useLinkedText(setMode);
  const searched = useDeferredValue(text);
  const box = useRef(null);
  const empty = text === '';
  useFocusEffect(
    useCallback(() => {
      if (empty) box.current?.focus();
    }, [empty]),
  );

  function repeat(search) {
    setText(search.text);
    setMode(search.mode);
  }

  const searchBox = (
    <SearchBox
      ref={box}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => isSearchable(text) && rememberSearch(text, mode)}
      placeholder={t(`prompts.${mode ?? 'names'}`)}
      maxLength={QUERY_LENGTH.max}
    />
  );
  return (
    <Screen tab scroll={false} title={t('title')} header={searchBox}>
      <ModeChips mode={mode} onChange={setMode} />
      {isSearchable(searched) ? <SearchResults text={searched} mode={mode} /> : <SearchStart onRepeat={repeat} />}
    </Screen>
  );
}
