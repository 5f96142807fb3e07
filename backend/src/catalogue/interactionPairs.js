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
