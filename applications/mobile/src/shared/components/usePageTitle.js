/** A phone has no tabs or history to name. */
export function usePageTitle() {}
