/** Words filed by their skeletons (see sounds.js), so that those that may sound alike are found without a scan. */
const DEPTH = 6;
const SHORTEST_STEM = 3;

export const createNode = (family = -1, sibling = null) => ({ family, sibling, child: null, words: null });

function childOf(node, family) {
  let child = node.child;
  while (child !== null && child.family !== family) child = child.sibling;
  return child;
}

export function fileWord(root, skeleton, word) {
  let node = root;
  for (let at = 0; at < skeleton.length && at < DEPTH; at++) {
    node = childOf(node, skeleton[at]) ?? (node.child = createNode(skeleton[at], node.child));
  }
  if (node.words === null) node.words = [word];
  else node.words.push(word);
}

function collectBelow(node, nodes) {
  for (let child = node.child; child !== null; child = child.sibling) {
    nodes.add(child);
    collectBelow(child, nodes);
  }
}

/**
 * The words whose skeleton is within `slips` edits of this one. With `loose`, also those whose skeleton starts it or is
 * started by it.
 */
export function wordsNear(root, skeleton, slips, loose) {
  const nodes = new Set();
  const walk = (node, depth, at, left) => {
    if (node === null) return;
    const stem = loose && left === slips && depth >= SHORTEST_STEM;
    if (stem || at === skeleton.length || depth === DEPTH) nodes.add(node);
    if (stem && at === skeleton.length) collectBelow(node, nodes);
    if (at < skeleton.length) walk(childOf(node, skeleton[at]), depth + 1, at + 1, left);
    if (left === 0) return;
    for (let child = node.child; child !== null; child = child.sibling) {
      walk(child, depth + 1, at, left - 1);
      if (at < skeleton.length && child.family !== skeleton[at]) walk(child, depth + 1, at + 1, left - 1);
    }
    if (at < skeleton.length) walk(node, depth, at + 1, left - 1);
    const swapped = at + 1 < skeleton.length ? childOf(node, skeleton[at + 1]) : null;
    if (swapped !== null)
      walk(
        depth + 1 === DEPTH ? swapped : childOf(swapped, skeleton[at]),
        Math.min(depth + 2, DEPTH),
        at + 2,
        left - 1,
      );
  };
  walk(root, 0, 0, slips);

  const words = [];
  nodes.forEach((node) => node.words !== null && words.push(...node.words));
  return words;
}
