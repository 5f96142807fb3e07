import { existsSync, readdirSync } from 'node:fs';

const SOURCE = new URL('./', import.meta.url);

/** Imports the file of this name from each domain that has one, so that a domain needs no entry in any list. */
export function importFromDomains(fileName) {
  const files = readdirSync(SOURCE, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((domain) => new URL(`${domain.name}/${fileName}`, SOURCE));
  return Promise.all(files.filter(existsSync).map((file) => import(file)));
}
