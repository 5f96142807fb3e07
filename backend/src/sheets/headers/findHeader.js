import { nameKey, tidy } from '@drug-directory/core/text';
import { InputError } from '../../inputError.js';
import { textOf } from '../cells/cell.js';
import { KINDS } from '../kinds/index.js';
import { HEADER_WITHIN_ROWS, MAX_COLUMNS } from '../limits.js';
import { matchHeader, RANK } from './wordings.js';

const IGNORE = 'ignore';

const fieldNamed = (kind, name) =>
  Object.keys(kind.fields).find((field) =>
    [field, kind.fields[field].header ?? field].map(nameKey).includes(nameKey(name)),
  );

/** The operator's `--column` choices come before any wording. */
function matchesOf(header, choices) {
  const choice = choices.find((candidate) => nameKey(candidate.header) === nameKey(header));
  if (!choice) return matchHeader(KINDS, header);
  return KINDS.map((kind) => fieldNamed(kind, choice.field)).map((field) => field && { field, rank: RANK.chosen });
}

function asKind(kind, headers, matches) {
  const ranks = new Map();
  for (const match of matches) {
    if (match) ranks.set(match.field, Math.max(match.rank, ranks.get(match.field) ?? 0));
  }
  const complete = kind.needs.some((fields) => fields.every((field) => ranks.has(field)));
  const sure = Boolean(kind.sureBy?.some((field) => ranks.get(field) >= RANK.known));
  const score = [...ranks.values()].reduce((sum, rank) => sum + rank * rank, 0);
  return { kind, headers, matches, complete, sure, score };
}

/** One row read as a header: the kind of sheet that it fits best, and how well. */
function readHeader(row, choices) {
  const headers = row.slice(0, MAX_COLUMNS).map((cell) => tidy(textOf(cell)));
  const matches = headers.map((header) => (header === '' ? [] : matchesOf(header, choices)));
  const fits = KINDS.map((kind, index) =>
    asKind(
      kind,
      headers,
      matches.map((ofKinds) => ofKinds[index]),
    ),
  );
  return fits.sort((a, b) => b.sure - a.sure || b.complete - a.complete || b.score - a.score)[0];
}

// A sentence that only contains one wording is a title. A row with this many known wordings is surely the header.
const LEAST_SCORE = 2;
const SURE_SCORE = 3 * RANK.known ** 2;

/** The header among a sheet's first rows, with its `index`, or undefined. */
export function findHeader(rows, choices) {
  let best;
  for (const [index, row] of rows.slice(0, HEADER_WITHIN_ROWS).entries()) {
    const header = readHeader(row, choices);
    if (header.score >= LEAST_SCORE && header.score > (best?.score ?? 0)) best = { ...header, index };
    if (best?.complete && best.score >= SURE_SCORE) break;
  }
  return best;
}

/** A `--column` that names no field or no header would otherwise do nothing, in silence. */
export function checkChoices(choices, found) {
  const headers = found.flatMap((header) => header?.headers.map(nameKey) ?? []);
  for (const { header, field } of choices) {
    if (field !== IGNORE && !KINDS.some((kind) => fieldNamed(kind, field))) {
      const fields = new Set(KINDS.flatMap((kind) => Object.keys(kind.fields)));
      throw new InputError(`--column: "${field}" is not a field. Use ${IGNORE}, or one of: ${[...fields].join(', ')}.`);
    }
    if (!headers.includes(nameKey(header))) throw new InputError(`--column: the file has no column "${header}".`);
  }
}
