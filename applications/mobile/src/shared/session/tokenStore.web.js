export const TOKEN_KEY = 'token';

export const readToken = async () => localStorage.getItem(TOKEN_KEY);

export const writeToken = async (token) =>
  token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY);
