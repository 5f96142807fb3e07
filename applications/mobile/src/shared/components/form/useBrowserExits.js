/** On a phone, every way out of a screen passes through the router already. */
export function useBrowserExits() {}
