// A phone keeps no history beside its stack of screens.
export const FirstHistoryEntry = () => null;
