import { IncompleteNotice, MarkedQuery, SearchSheet } from '@shared/components';
import { useCallback } from 'react';
import { ResultRow, rowsOf } from './rows';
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
      <MarkedQuery value={text}>
        {rows.map((row, place) => (
          <ResultRow key={place} {...row} catalogue={catalogue} onOpen={onSelect} />
        ))}
      </MarkedQuery>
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

function Picker({ title, prompt, results: Results, onSelect, onClose }) {
  const t = useT();

  function select(record) {
    onSelect(record);
    onClose();
  }

  return (
    <SearchSheet autoFocus title={title} placeholder={t(prompt)} onClose={onClose}>
      {(text) => (isSearchable(text) ? <Results text={text} onSelect={select} /> : <Hint>{t('tooShort')}</Hint>)}
    </SearchSheet>
  );
}

/** Each picker takes `{ visible, title, onSelect, onClose }`, gives `onSelect` the record and then closes. */
export const ProductPicker = ({ visible, ...props }) =>
  visible ? <Picker prompt="prompts.names" results={ProductChoices} {...props} /> : null;

export const ScientificNamePicker = ({ visible, ...props }) =>
  visible ? <Picker prompt="prompts.scientific" results={NameChoices} {...props} /> : null;
