/** Of two records for one pair, any rating says more than none. */
const WEAKEST_FIRST = ['unrated', 'minor', 'moderate', 'major'];

export const isMoreSevere = (a, b) => WEAKEST_FIRST.indexOf(a.severity) > WEAKEST_FIRST.indexOf(b.severity);

/** Equal for the same two substances and qualifiers, in either order. */
export function pairKey({ scientificA, scientificB, qualifierA, qualifierB }) {
  const [a, b] = [`${scientificA} ${qualifierA}`, `${scientificB} ${qualifierB}`];
  return a < b ? `${a}|${b}` : `${b}|${a}`;
}

/** The links of an interaction between two names as written. */
export function resolvePair(substances, { writtenA, writtenB }) {
  const [a, b] = [writtenA, writtenB].map(substances.reader());
  return {
    scientificA: substances.idOf(a),
    scientificB: substances.idOf(b),
    qualifierA: a.qualifier,
    qualifierB: b.qualifier,
  };
}
