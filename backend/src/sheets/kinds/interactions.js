import { createSubstanceReader, memoised } from '@drug-directory/core/derivation';
import { fold, nameKey } from '@drug-directory/core/text';
import { resolvePair } from '../../catalogue/interactionPairs.js';
import { readRecords } from '../../catalogue/tables.js';
import { NO_VALUE, quoted } from '../cells/cell.js';
import { nameProblem, oneName } from './scientificNames/names.js';

const SIDE =
  'drug, drug name, medicine, substance, ingredient, scientific name, generic name, الدواء, الاسم العلمي, المادة الفعالة';
const side = (...marks) =>
  SIDE.split(', ')
    .flatMap((wording) => marks.map((mark) => `${wording} ${mark}`))
    .join(', ');

const fields = {
  scientificA: { header: 'Scientific name A', wordings: side('a', '1', 'first', 'أ', 'الأول', 'الأولى') },
  scientificB: { header: 'Scientific name B', wordings: side('b', '2', 'second', 'ب', 'الثاني', 'الثانية') },
  severity: {
    header: 'Severity',
    wordings: 'level, severity level, interaction level, الشدة, الخطورة, درجة الخطورة, شدة التداخل, المستوى',
    vague: 'risk, grade, significance, الدرجة',
  },
  description: {
    header: 'Description',
    type: 'longText',
    wordings: 'interaction description, الوصف, وصف التداخل',
    vague: 'interaction, effect, details, notes, التداخل, التأثير, التفاصيل, ملاحظات',
  },
};

const SEVERITY_WORDS = Object.entries({
  major: /^(?:major|severe|serious|high|contraindicated|(?:شديد|خطير|كبير|عالي|مرتفع)ه?)$/,
  moderate: /^(?:moderate|medium|(?:متوسط|معتدل)ه?)$/,
  minor: /^(?:minor|mild|low|(?:خفيف|بسيط|طفيف|منخفض)ه?)$/,
  unrated: new RegExp(`^(?:unrated|not rated|غير مصنف)$|${NO_VALUE.source}`),
  remove: /^(?:remove|delete|حذف)$/,
});

const severityOf = (text) => SEVERITY_WORDS.find(([, words]) => words.test(fold(text ?? '')))?.[0];

/** Of two rows for one pair, any rating says more than none. */
const WEAKEST_FIRST = ['unrated', 'minor', 'moderate', 'major'];
const isMoreSevere = (a, b) => WEAKEST_FIRST.indexOf(a.severity) > WEAKEST_FIRST.indexOf(b.severity);

/** Equal for the same two names as written, in either order. Synonyms play no part, since they can be undone. */
const pairKey = ({ writtenA, writtenB }) => [nameKey(writtenA), nameKey(writtenB)].sort().join('|');

/** The rows to take, by pair. Of rows for one pair the most severe is taken. */
function rowsByPair(substances, rows, tally) {
  const read = substances.reader();
  // Names that only the operator's synonyms join may part again, and an export holds their records.
  const readers = [read, createSubstanceReader([])];
  const [name, rating] = [memoised(oneName), memoised(severityOf)];
  const problemOf = memoised((written) => nameProblem(written, read));
  const byPair = new Map();
  for (const row of rows) {
    const written = { writtenA: name(row.values.scientificA), writtenB: name(row.values.scientificB) };
    const severity = rating(row.values.severity);
    let problem = problemOf(written.writtenA) ?? problemOf(written.writtenB);
    if (!problem && readers.every((each) => each(written.writtenA).key === each(written.writtenB).key))
      problem = 'Both names are one substance.';
    if (!severity) problem ??= `Severity: ${quoted(row.values.severity)} is not minor, moderate, major or unrated.`;
    if (problem) {
      tally.reject(row, problem);
      continue;
    }
    const listed = { row, written, severity };
    const key = pairKey(written);
    const earlier = byPair.get(key);
    const [taken, repeat] = !earlier || isMoreSevere(listed, earlier) ? [listed, earlier] : [earlier, listed];
    if (repeat) tally.rejectRepeat(repeat.row, taken.row, 'pair');
    byPair.set(key, taken);
  }
  return byPair;
}

async function plan({ changes, substances, read }, rows, { tally }) {
  const storedByPair = new Map((await read('interactions')).map((record) => [pairKey(record), record]));
  const save = (before, changed) => changes.save('interactions', before, changed);
  for (const [key, { row, written, severity }] of rowsByPair(substances, rows, tally)) {
    const stored = storedByPair.get(key) ?? null;
    const { description = stored?.description ?? null } = row.values;
    if (severity === 'remove') {
      if (stored) changes.remove('interactions', stored.id);
      tally.count(stored ? 'changed' : 'unchanged');
    } else if (stored) {
      // A list that does not rate a pair takes nothing from one that did.
      tally.save(stored, { severity: severity === 'unrated' ? stored.severity : severity, description }, save);
    } else tally.save(null, { ...written, ...resolvePair(substances, written), severity, description }, save);
  }
}

async function records(db) {
  const interactions = await readRecords(db, 'interactions');
  return interactions
    .sort((a, b) => a.id - b.id)
    .map((record) => ({ ...record, scientificA: record.writtenA, scientificB: record.writtenB }));
}

export const interactionsSheet = {
  name: 'interactions',
  fields,
  needs: [['scientificA', 'scientificB']],
  sureBy: ['scientificB'],
  plan,
  records,
};
