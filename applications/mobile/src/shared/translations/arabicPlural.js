/** Arabic's six plural keys, from the wordings for 1, 2, 3–10, 11–99 and 100. Zero reads like 100 unless given. */
export const arabicPlural = (key, [one, two, few, many, other, zero = other]) =>
  Object.fromEntries(
    Object.entries({ zero, one, two, few, many, other }).map(([form, text]) => [`${key}_${form}`, text]),
  );
