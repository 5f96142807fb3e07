import { encodeChanges } from '@drug-directory/core/catalogue';
import { createAnswerCache, prepareAnswer } from '../http/readyAnswers.js';
import { countChanges, readChanges } from './changes.js';

const RECORDS_PER_PAGE = { directory: 1800, clinical: 2000, interactions: 6000, prices: 6000, leaflets: 100 };
// Eight seconds at 50 kbit/s, which leaves room inside the app's 15-second limit.
const MAX_PAGE_BYTES = 48_000;
const CACHE_BYTES = 64_000_000;

async function buildPage(db, stream, since, limit) {
  const changes = await readChanges(db, stream, since, limit);
  const remaining = changes.more ? await countChanges(db, stream, changes.version) : 0;
  const answer = await prepareAnswer(JSON.stringify({ ...changes, remaining, ...encodeChanges(changes) }));
  if (answer.gzipped.length <= MAX_PAGE_BYTES || limit === 1) return answer;
  const fitting = Math.floor((0.9 * limit * MAX_PAGE_BYTES) / answer.gzipped.length);
  return buildPage(db, stream, since, Math.max(1, fitting));
}

/** Every device downloads the same pages, so each is read and compressed once for each state of the catalogue. */
export function createPages(db, { recordsPerPage }) {
  const answerFor = createAnswerCache(CACHE_BYTES);
  return (head, stream, since) =>
    answerFor(head, `${stream} ${since}`, () =>
      buildPage(db, stream, since, recordsPerPage ?? RECORDS_PER_PAGE[stream]),
    );
}
