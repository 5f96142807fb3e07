import { nameKey, tidy } from '@drug-directory/core/text';
import { InputError } from '../../inputError.js';
import { textOf } from '../cells/cell.js';
import { KINDS } from '../kinds/index.js';
import { MAX_COLUMNS } from '../limits.js';
import { matchHeader, RANK } from './wordings.js';

const IGNORE = 'ignore';

const fieldNamed = ({ fields }, name) =>
  Object.keys(fields).find((field) => [field, fields[field].header ?? field].map(nameKey).includes(nameKey(name)));

/** For each kind, the field that a header names. The operator's `--column` choices come before any wording. */
export function matchesOf(header, choices) {
  if (header === '') return [];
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

/** One row read as a header: the kind of sheet that it fits best, whether it has what that needs, and how well it fits. */
export function readHeader(row, choices) {
  const headers = row.slice(0, MAX_COLUMNS).map((cell) => tidy(textOf(cell)));
  const matches = headers.map((header) => matchesOf(header, choices));
  const matchesIn = (index) => matches.map((ofKinds) => ofKinds[index]);
  const fits = KINDS.map((kind, index) => asKind(kind, headers, matchesIn(index)));
  return fits.sort((a, b) => b.sure - a.sure || b.complete - a.complete || b.score - a.score)[0];
}

export function checkChosenFields(choices) {
  const unknown = choices.find(({ field }) => field !== IGNORE && !KINDS.some((kind) => fieldNamed(kind, field)));
  if (!unknown) return;
  const fields = [...new Set(KINDS.flatMap((kind) => Object.keys(kind.fields)))].join(', ');
  throw new InputError(`--column: "${unknown.field}" is not a field. Use ${IGNORE}, or one of: ${fields}.`);
}

/** A `--column` that names no header would otherwise do nothing, in silence. */
export function checkChosenHeaders(choices, headers) {
  const unknown = choices.find(({ header }) => !headers.map(nameKey).includes(nameKey(header)));
  if (unknown) throw new InputError(`--column: the file has no column "${unknown.header}".`);
}
