// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'GET /search': {
    statuses: [200, 200, 200, 200, 200, 200, 200],
    request: () => ({ query: { q: 'saba', mode: 'trade', limit: 10 } }),
  },
};
