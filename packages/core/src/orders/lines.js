import { nameOf } from '../catalogue/index.js';
import { companySortKey, compareKeys } from '../text/index.js';
import { PRIORITIES } from './schemas.js';

const byPriorityAndPosition = (a, b) =>
  PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) || a.position - b.position;

const byAgentName = (a, b) => !a.agency - !b.agency || compareKeys(a.key, b.key) || compareKeys(a.agencyId, b.agencyId);

/** `[{ agencyId, agency, lines }]`: agents by their names in `language`, and lines without an agent last. */
export function groupLines(lines, agencies, language) {
  const groups = new Map();
  for (const line of [...lines].sort(byPriorityAndPosition)) {
    const { agencyId } = line;
    if (!groups.has(agencyId)) {
      const agency = agencies.get(agencyId) ?? null;
      groups.set(agencyId, { agencyId, agency, key: agency && companySortKey(nameOf(agency, language)), lines: [] });
    }
    groups.get(agencyId).lines.push(line);
  }
  return [...groups.values()].sort(byAgentName);
}

export const nextPosition = (lines) => lines.reduce((next, line) => Math.max(next, line.position + 1), 0);

/** The lines with one added or changed. If it has moved, those that it passed step aside; the rest keep their identity. */
export function withLine(lines, changed) {
  const from = lines.find((line) => line.id === changed.id)?.position;
  if (from === undefined) return [...lines, changed];
  const step = Math.sign(from - changed.position);
  const [first, last] = [Math.min(from, changed.position), Math.max(from, changed.position)];
  return lines.map((line) => {
    if (line.id === changed.id) return changed;
    return line.position < first || line.position > last ? line : { ...line, position: line.position + step };
  });
}
