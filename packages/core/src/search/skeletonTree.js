import { ALPHABET } from './sounds.js';

/**
 * A word's skeleton is its first consonants, with those that sound alike taken as one. Two spellings of a name nearly
 * always have the same skeleton, or one a single edit away, so a tree of skeletons finds the words that may sound alike
 * without a scan.
 */
const FAMILIES = ['bp', 'fv', 'tT', 'd', 'szS', 'kCQ', 'gj', 'l', 'm', 'n', 'r'];
const FAMILY_OF = [...ALPHABET].map((sound) => FAMILIES.findIndex((family) => family.includes(sound)));
const WIDTH = FAMILIES.length;
const DEPTH = 6;
/** Two syllables of an unfinished name, such as ديلا, have only two consonants. */
const SHORTEST_STEM = 2;
/** Nodes are numbers. This one stands for a branch that is not there, and leads only to itself. */
const NOWHERE = 0;
const ROOT = 1;

const skeletonOf = (sounds) =>
  sounds
    .map((sound) => FAMILY_OF[sound])
    .filter((family) => family >= 0)
    .filter((family, at, all) => family !== all[at - 1]);

/** Flat arrays, because tens of thousands of small objects would take a good part of the time to build an index. */
export class SkeletonTree {
  children = new Int32Array(2 * WIDTH);
  /** For each node, the word filed last. Each word's `alike` is the one filed before it. */
  lastWords = [null, null];
  depths = [0, 0];
  families = [-1, -1];

  /** Files a word where its sounds lead from `start`, and notes that `node` on it. */
  add(word, sounds, start = ROOT) {
    let node = start;
    let depth = this.depths[start];
    let last = this.families[start];
    for (let at = 0; at < sounds.length && depth < DEPTH; at++) {
      const family = FAMILY_OF[sounds[at]];
      if (family < 0 || family === last) continue;
      last = family;
      depth++;
      node = this.children[node * WIDTH + family] || this.branch(node, family, depth);
    }
    word.node = node;
    word.alike = this.lastWords[node];
    this.lastWords[node] = word;
  }

  branch(parent, family, depth) {
    const node = this.lastWords.push(null) - 1;
    this.depths.push(depth);
    this.families.push(family);
    if (node * WIDTH === this.children.length) {
      const wider = new Int32Array(2 * this.children.length);
      wider.set(this.children);
      this.children = wider;
    }
    return (this.children[parent * WIDTH + family] = node);
  }

  /**
   * Visits the words whose skeleton is that of `sounds`. With `wide`, also those whose skeleton is one edit from it,
   * starts it or is started by it.
   */
  visitNear(sounds, wide, visit) {
    const { children, depths, lastWords } = this;
    const skeleton = skeletonOf(sounds);
    const nodes = new Set();
    const step = (node, at) => (depths[node] === DEPTH ? node : children[node * WIDTH + skeleton[at]]);
    function finish(start, from) {
      let node = start;
      for (let at = from; at < skeleton.length && node !== NOWHERE; at++) node = step(node, at);
      nodes.add(node);
    }
    function collect(node) {
      if (node === NOWHERE) return;
      nodes.add(node);
      for (let family = 0; family < WIDTH; family++) collect(children[node * WIDTH + family]);
    }

    finish(ROOT, 0);
    for (let node = ROOT, at = 0; wide && node !== NOWHERE && at < DEPTH; node = step(node, at++)) {
      if (at >= SHORTEST_STEM) nodes.add(node);
      for (let family = 0; family < WIDTH; family++) {
        finish(children[node * WIDTH + family], at); // one was left out
        finish(children[node * WIDTH + family], at + 1); // one is wrong
      }
      if (at === skeleton.length) {
        if (at >= SHORTEST_STEM) collect(node);
        break;
      }
      finish(node, at + 1); // one too many
      if (skeleton.length >= DEPTH) finish(node, at + 2); // a syllable too many
      if (at + 1 < skeleton.length) finish(step(step(node, at + 1), at), at + 2); // two changed places
    }
    nodes.forEach((node) => {
      for (let word = lastWords[node]; word !== null; word = word.alike) visit(word);
    });
  }
}
