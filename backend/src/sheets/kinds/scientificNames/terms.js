import { TERM_KINDS } from '@drug-directory/core/catalogue';
import { namedRecords } from '../../../catalogue/namedRecords.js';
import { joinScripts, splitScripts } from '../../cells/scripts.js';
import { itemsOf } from './names.js';

/** Each kind of term has a field of its own name. */
export const termCells = (termIds, terms) =>
  Object.fromEntries(
    TERM_KINDS.map((kind) => {
      const ofKind = termIds.map((id) => terms.get(id)).filter((term) => term.kind === kind);
      return [kind, ofKind.map(joinScripts).join('; ') || null];
    }),
  );

/** Links scientific names to their categories, indications, side effects and disease categories. */
export async function openTerms({ changes, read }) {
  const terms = await read('terms');
  const links = new Map((await read('clinicalLinks')).map((link) => [link.id, link]));
  const kindOf = new Map(terms.map(({ id, kind }) => [id, kind]));
  const ofKind = (kind) => terms.filter((term) => term.kind === kind);
  const finders = new Map(TERM_KINDS.map((kind) => [kind, namedRecords(changes, 'terms', ofKind(kind), { kind })]));

  /** The English name says which term it is: "Itching" and "Pruritus" are two, though both are "حكة". */
  function idOf(kind, item) {
    const { en: nameEn, ar: nameAr } = splitScripts(item);
    const { find, named, save } = finders.get(kind);
    const isNew = nameEn && !find({ nameEn }) && find({ nameAr })?.nameEn;
    const term = isNew ? save(null, { nameEn, nameAr }) : named({ nameEn, nameAr });
    kindOf.set(term.id, kind);
    return term.id;
  }

  /** A kind whose column the rows lack keeps its terms. Returns whether anything changed. */
  function link(id, rows) {
    const before = changes.version;
    const stored = links.get(id)?.termIds ?? [];
    const termIds = TERM_KINDS.flatMap((kind) => {
      const cells = rows.map(({ values }) => values[kind]).filter((cell) => cell !== undefined);
      if (cells.length === 0) return stored.filter((termId) => kindOf.get(termId) === kind);
      return [...new Set(cells.flatMap((cell) => itemsOf(cell)).map((item) => idOf(kind, item)))];
    });
    if (termIds.length !== stored.length || !termIds.every((termId) => stored.includes(termId))) {
      links.set(id, changes.save('clinicalLinks', links.get(id) ?? null, { id, termIds }));
      return true;
    }
    return changes.version !== before;
  }

  /** A term that leads to nothing would be an empty entry in its list. */
  function removeUnused() {
    const used = new Set([...links.values()].flatMap(({ termIds }) => termIds));
    for (const id of kindOf.keys()) if (!used.has(id)) changes.remove('terms', id);
  }

  return { link, removeUnused };
}
