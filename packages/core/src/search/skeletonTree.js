import { NONE } from './lists.js';
import { ALPHABET } from './sounds.js';

/**
 * A word's skeleton is its consonants alone, with those that are mistaken for each other made one family. Most
 * misspellings keep it, so a tree of skeletons finds the words that may sound alike without a scan.
 */
const FAMILIES = ['bp', 'fv', 'tT', 'd', 'szS', 'kC', 'gj', 'l', 'm', 'n', 'r'];
const FAMILY_OF = [...ALPHABET].map((sound) => FAMILIES.findIndex((family) => family.includes(sound)));
const DEPTH = 6;
const SHORTEST_STEM = 3;

const createNode = (family, depth, sibling) => ({ family, depth, sibling, child: null, words: NONE });

export const createTree = () => createNode(-1, 0, null);

const skeletonOf = (sounds) =>
  sounds
    .map((sound) => FAMILY_OF[sound])
    .filter((family) => family >= 0)
    .filter((family, at, all) => family !== all[at - 1]);

function childOf(node, family) {
  let child = node.child;
  while (child !== null && child.family !== family) child = child.sibling;
  return child;
}

/** The node that these sounds lead to from `start`, which is made if need be. */
export function nodeFor(start, sounds) {
  let node = start;
  for (let at = 0; at < sounds.length && node.depth < DEPTH; at++) {
    const family = FAMILY_OF[sounds[at]];
    if (family < 0 || family === node.family) continue;
    node = childOf(node, family) ?? (node.child = createNode(family, node.depth + 1, node.child));
  }
  return node;
}

function collectBelow(node, nodes) {
  for (let child = node.child; child !== null; child = child.sibling) {
    nodes.add(child);
    collectBelow(child, nodes);
  }
}

/**
 * The nodes whose skeleton is that of `sounds`. With `wide`, also those that are one edit from it, that start it or that
 * it starts.
 */
export function nodesNear(root, sounds, wide) {
  const skeleton = skeletonOf(sounds);
  const nodes = new Set();
  const step = (node, at) => (node === null || node.depth === DEPTH ? node : childOf(node, skeleton[at]));
  function finish(start, from) {
    let node = start;
    for (let at = from; at < skeleton.length; at++) node = step(node, at);
    if (node !== null) nodes.add(node);
  }

  finish(root, 0);
  for (let node = root, at = 0; wide && node !== null && at <= skeleton.length; node = step(node, at++)) {
    if (node.depth >= SHORTEST_STEM) nodes.add(node);
    if (node.depth >= SHORTEST_STEM && at === skeleton.length) collectBelow(node, nodes);
    for (let child = node.child; child !== null; child = child.sibling) {
      finish(child, at); // one was left out
      finish(child, at + 1); // one is wrong
    }
    finish(node, at + 1); // one too many
    if (skeleton.length >= DEPTH) finish(node, at + 2); // a syllable too many
    if (at + 1 < skeleton.length) finish(step(step(node, at + 1), at), at + 2); // two changed places
  }
  return nodes;
}
