import { oncePer } from '@drug-directory/core/catalogue';
import { indexByLetter } from '@drug-directory/core/listing';
import { useCatalogue } from '@shared/catalogue';
import { useLanguages } from '@shared/settings';
import { languageOf } from '../lists';

// Kept for as long as the records are, so that a list of 25,000 names is sorted once and not on every visit.
const alphabetsOf = oncePer(() => ({}));

function alphabetise(source, order, language) {
  const records = [...source.values()];
  return { records, ...indexByLetter(records, order, language) };
}

/** A list's `records` in no order, with `at`, `all` and `letters` to read them alphabetically. */
export function useAlphabet(list) {
  const source = list.source(useCatalogue());
  const language = languageOf(list, useLanguages());
  const alphabets = alphabetsOf(source);
  return (alphabets[language] ??= alphabetise(source, list.order, language));
}
