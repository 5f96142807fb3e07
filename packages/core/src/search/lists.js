export const NONE = [];

/** The list with one more item. Most lists here hold one or two, and `push` would reserve room for seventeen. */
export function appended(list, item) {
  if (list.length === 0) return [item];
  if (list.length === 1) return [list[0], item];
  list.push(item);
  return list;
}
