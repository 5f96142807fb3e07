import { linkIndex } from '@drug-directory/core/catalogue';
import { interactionsBetween, SAME_NAME_TWICE } from '@drug-directory/core/interactions';
import { nameKey } from '@drug-directory/core/text';
import { Refusal } from '../http/refusals.js';

const scientificNamesCalled = linkIndex(
  'scientificNames',
  ({ nameEn, nameAr, synonyms }) => new Set([nameEn, nameAr, ...synonyms].filter(Boolean).map(nameKey)),
);

/** A name that is not understood is refused, since an empty answer would read as "no interaction". */
function identify(catalogue, given) {
  if (catalogue.scientificNames.has(given)) return given;
  const named = scientificNamesCalled(catalogue, nameKey(given));
  if (named.length === 1) return named[0].id;
  throw named.length === 0
    ? new Refusal(422, 'unknown_name', {
        en: `The directory has no scientific name "${given}".`,
        ar: `ليس في الدليل اسم علمي «${given}».`,
      })
    : new Refusal(422, 'ambiguous_name', {
        en: `Several scientific names are called "${given}". Give the id of one.`,
        ar: `أكثر من اسم علمي يُدعى «${given}». حدّد معرّف أحدها.`,
      });
}

export async function checkPair(db, catalogue, { a, b }) {
  const pair = [a, b].map((given) => identify(catalogue, given));
  if (pair[0] === pair[1]) throw new Refusal(422, 'same_name', SAME_NAME_TWICE);
  const records = await db
    .selectFrom('interactions')
    .selectAll()
    .where('scientificA', 'in', pair)
    .where('scientificB', 'in', pair)
    .execute();
  return interactionsBetween(records, ...pair);
}
