import { NumberLists } from './numberLists.js';

/** A word `leads` a name, is one of its `others`, or only `narrows` a search, from the details. */
export const [LEADS, OTHERS, NARROWS] = [0, 1, 2];
const ROLES = 4;

/** Which entries hold each word. A use is one number: its entry's, times ROLES, plus the word's role. */
export class Uses {
  entries = [];
  lists = new NumberLists();
  listed = new Map();

  /** Returns the number to which a role is added to give a use of this entry. */
  enter(entry) {
    return (this.entries.push(entry) - 1) * ROLES;
  }

  has(id) {
    return this.lists.start(id) !== 0;
  }

  /** The entries that hold a word, as `{ leads, others, narrows }`. */
  of(word) {
    let found = this.listed.get(word);
    if (found !== undefined) return found;
    const byRole = [[], [], []];
    this.lists.forEach(word.id, (use) => byRole[use % ROLES].push(this.entries[(use / ROLES) | 0]));
    found = { leads: byRole[LEADS], others: byRole[OTHERS], narrows: byRole[NARROWS] };
    this.listed.set(word, found);
    return found;
  }

  /** Drops a word's uses by entries that have lost their record. */
  prune(id) {
    this.lists.keep(id, (use) => this.entries[(use / ROLES) | 0].record !== null);
  }

  /** To be called once uses were added or pruned. */
  changed() {
    this.listed.clear();
  }
}
