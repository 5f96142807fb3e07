import { NumberLists } from './numberLists.js';

/** A word `leads` a name, is one of its `others`, or only `narrows` a search, from the details. */
export const [LEADS, OTHERS, NARROWS] = [0, 1, 2];
const ROLES = 3;
const NONE = [];

/** Which entries hold each word. A use is one number: its entry's, times ROLES, plus the word's role. */
export class Uses {
  entries = [];
  lists = new NumberLists();
  listed = [];

  /** Returns the number to which a role is added to give a use of this entry. */
  enter(entry) {
    this.forgetListed();
    return (this.entries.push(entry) - 1) * ROLES;
  }

  has(id) {
    return this.lists.start(id) !== 0;
  }

  /** The entries that hold a word, as `{ leads, others, narrows }`. The word keeps them until the next change. */
  of(word) {
    if (word.uses !== null) return word.uses;
    const { entries } = this;
    const byRole = [NONE, NONE, NONE];
    this.lists.forEach(word.id, (use) => {
      const entry = entries[(use / ROLES) | 0];
      // Most words have one use, and `push` would reserve room for seventeen.
      if (byRole[use % ROLES] === NONE) byRole[use % ROLES] = [entry];
      else byRole[use % ROLES].push(entry);
    });
    this.listed.push(word);
    return (word.uses = { leads: byRole[LEADS], others: byRole[OTHERS], narrows: byRole[NARROWS] });
  }

  /** Drops a word's uses by entries that have lost their record. */
  prune(id) {
    this.forgetListed();
    this.lists.keep(id, (use) => this.entries[(use / ROLES) | 0].record !== null);
  }

  forgetListed() {
    while (this.listed.length > 0) this.listed.pop().uses = null;
  }
}
