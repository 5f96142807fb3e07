import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import fastq from 'fastq';
import { tooManyRequests } from '../http/refusals.js';

// Hashing shares Node's four worker threads with gzip and file reads. It gets two at most, and leaves a core free.
const HASHES_AT_ONCE = availableParallelism() > 2 ? 2 : 1;
const MOST_WAITING = 200;

const queue = fastq.promise((work) => work(), HASHES_AT_ONCE);

export function refuseWhenFlooded() {
  if (queue.length() >= MOST_WAITING) throw tooManyRequests();
}

// Keyboards differ in whether a letter such as أ is one code point or two.
const asHashed = (password) => password.normalize('NFKC');

/** The library's defaults are Argon2id with 19 MiB, two passes and one lane, as OWASP advises. */
export const hashPassword = (password) => queue.push(() => hash(asHashed(password)));

export const matchesHash = (passwordHash, password) => queue.push(() => verify(passwordHash, asHashed(password)));
