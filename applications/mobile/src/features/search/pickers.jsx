import { QUERY_LENGTH } from '@drug-directory/core/search';
import { IncompleteNotice, MarkedQuery, SearchBox, Sheet } from '@shared/components';
import { useCallback, useDeferredValue, useState } from 'react';
import { drawRow, rowsOf } from './rows';
import { useIndexAnswer } from './searchIndex';
import { Hint, NoMatches, Waiting } from './states';
import { useT } from './translations';
import { isSearchable, useSearch } from './useSearch';

const MOST_SHOWN = 20;

function Choices({ text, results, catalogue, onSelect }) {
  const t = useT();
  const rows = rowsOf(results);
  return (
    <>
      {!rows[0]?.matched && <NoMatches compact={rows.length > 0} />}
      <MarkedQuery value={text}>{rows.map((row) => drawRow(row, catalogue, onSelect))}</MarkedQuery>
      {rows.length >= MOST_SHOWN && <Hint>{t('typeForMore')}</Hint>}
    </>
  );
}

function ProductChoices({ text, onSelect }) {
  const { found, partial, ...waiting } = useSearch(text, undefined, MOST_SHOWN);
  if (!found) return <Waiting {...waiting} />;
  return (
    <>
      {partial && <IncompleteNotice className="py-2" />}
      <Choices text={text} results={{ products: found.products }} catalogue={found.catalogue} onSelect={onSelect} />
    </>
  );
}

function NameChoices({ text, onSelect }) {
  const scientificNames = useIndexAnswer(
    useCallback((search, catalogue) => search.scientificNames(catalogue, text, MOST_SHOWN), [text]),
  );
  if (!scientificNames) return <Waiting />;
  return (
    <>
      <IncompleteNotice className="py-2" />
      <Choices text={text} results={{ scientificNames }} onSelect={onSelect} />
    </>
  );
}

function SearchSheet({ title, prompt, results: Results, onSelect, onClose }) {
  const t = useT();
  const [text, setText] = useState('');
  const searched = useDeferredValue(text);
  const box = (
    <SearchBox
      outlined
      autoFocus
      value={text}
      onChangeText={setText}
      placeholder={t(prompt)}
      maxLength={QUERY_LENGTH.max}
    />
  );

  function select(record) {
    onSelect(record);
    onClose();
  }

  return (
    <Sheet visible title={title} onClose={onClose} header={box}>
      {isSearchable(searched) ? <Results text={searched} onSelect={select} /> : <Hint>{t('tooShort')}</Hint>}
    </Sheet>
  );
}

/** Each picker takes `{ visible, title, onSelect, onClose }`, gives `onSelect` the record and then closes. */
export const ProductPicker = ({ visible, ...props }) =>
  visible ? <SearchSheet prompt="prompts.names" results={ProductChoices} {...props} /> : null;

export const ScientificNamePicker = ({ visible, ...props }) =>
  visible ? <SearchSheet prompt="prompts.scientific" results={NameChoices} {...props} /> : null;
