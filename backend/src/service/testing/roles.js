// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'GET /health': { statuses: [200, 200, 200, 200, 200, 200, 200] },
  'GET /info': { statuses: [200, 200, 200, 200, 200, 200, 200] },
  'GET /openapi.json': { statuses: [200, 200, 200, 200, 200, 200, 200] },
};
