const KEY = 'token';

export const readToken = async () => localStorage.getItem(KEY);

export const writeToken = async (token) => (token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY));

/** Signing in or out in one tab does so in all. */
export function onTokenChangedElsewhere(listener) {
  window.addEventListener('storage', ({ key }) => {
    if (key === KEY || key === null) listener(localStorage.getItem(KEY));
  });
}
